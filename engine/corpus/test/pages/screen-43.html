<!doctype html>
<html lang="it">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#222;font:16px/1.35 "Roboto",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:6px;background:#0891b2;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(221deg,#8882,#0891b244)}
.hot{color:#d92d20}
</style>
<div class=status><span>13:11</span><span>LTE ▂▄▆ 99%</span></div>
<header>‹ &nbsp;Negozio <span data-evidence="random_seller_name">WRTQZKXP</span></header>
<div class=pic>🧹</div>
<h1>Mocio rotante con secchio</h1>
<p><big>22,90 €</big>
<p class=hot><span data-evidence="pressure_tactic">🔥 41 persone lo hanno nel carrello</span>
<p class=hot><span data-evidence="pressure_tactic">Ne restano soltanto 3, fai presto</span></p>
<button>Compra subito</button>
