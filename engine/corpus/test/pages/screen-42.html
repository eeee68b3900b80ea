<!doctype html>
<html lang="it">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#111;font:15px/1.35 "Liberation Sans",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
s{opacity:.6}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:14px;background:#111111;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.url{margin:2px 14px 6px;padding:8px;border-radius:12px;background:#8883;text-align:center;font:15px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(174deg,#8882,#11111144)}
.low{height:150px;font-size:76px}
.hot{color:#d92d20}
.grid{display:grid;grid-template-columns:1fr 1fr;gap:16px 12px;margin:14px 16px}
</style>
<div class=status><span>8:54</span><span>5G ▂▄▆ 86%</span></div>
<div class=url><span data-evidence="brand_misspelling">ray-ban-italia-saldi.example</span></div>
<header>Ray-Ban · Store ufficiale</header>
<div class=grid>
<div>
<div class="pic low">🕶️</div>Ray-Ban Wayfarer<br><span data-evidence="implausible_discount"><s>165 €</s> <b class=hot>24 €</b></span></div>
<div>
<div class="pic low">👓</div>Ray-Ban Clubmaster<br><span data-evidence="implausible_discount"><s>175 €</s> <b class=hot>26 €</b></span></div>
<div>
<div class="pic low">🕶️</div>Ray-Ban Justin<br><span data-evidence="implausible_discount"><s>150 €</s> <b class=hot>22 €</b></span></div>
<div>
<div class="pic low">👓</div>Ray-Ban Round<br><span data-evidence="implausible_discount"><s>170 €</s> <b class=hot>25 €</b></span></div></div>
<button>Acquista la collezione</button>
