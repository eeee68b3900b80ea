<!doctype html>
<html lang="it">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#1c1917;color:#fafaf9;font:16px/1.35 "P052",serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
small{font-size:13px;opacity:.72}
s{opacity:.6}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:8px;background:#a8743a;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(127deg,#8882,#a8743a44)}
</style>
<div class=status><span>18:37</span><span>4G ▂▄▆ 73%</span></div>
<header>Torrefazione Sgrò</header>
<div class=pic>⚖️</div>
<h1>Bilancia da caffè con timer</h1>
<p><big>32,00 €</big> <s>39,00 €</s>
<p>Conto alla rovescia fino a 09:59, precisione 0,1 g, ricarica USB-C.<p><small>Acquistata 20 volte questo mese</small>
<p>Disponibile</p>
<button>Aggiungi al carrello</button>
