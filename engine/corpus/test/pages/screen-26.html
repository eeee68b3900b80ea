<!doctype html>
<html lang="de">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#111;font:15px/1.35 "Roboto Condensed",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
small{font-size:13px;opacity:.72}
s{opacity:.6}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:8px;background:#dc2626;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(142deg,#8882,#dc262644)}
.hot{color:#d92d20}
</style>
<div class=status><span>18:22</span><span>4G ▂▄▆ 38%</span></div>
<header>☰ &nbsp;Profi-Geräte Lager</header>
<div class=pic>🔧</div>
<h1><span data-evidence="brand_misspelling">Makitta</span> Akku-Set 18 V, 8-teilig, Neuware</h1>
<p><span data-evidence="implausible_discount"><s>899,00 €</s> <big class=hot>149,00 €</big> −83 %</span>
<p><small>inkl. MwSt., versandkostenfrei</small>
<p>Mit drei Akkus, Ladegerät und Tasche</p>
<button>Jetzt bestellen</button>
