<!doctype html>
<html lang="nl">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fdfcf8;color:#1e293b;font:16px/1.35 "URW Gothic",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
s{opacity:.6}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:2px;background:#1d4ed8;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.ban{padding:9px;background:#1d4ed8;color:#fff;text-align:center;font-size:14px}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(315deg,#8882,#1d4ed844)}
</style>
<div class=status><span>8:45</span><span>5G ▂▄▆ 45%</span></div>
<div class=ban>Opruiming: tot 70% korting</div>
<header>☰ &nbsp;Schrijvers Sport</header>
<div class=pic>⛸️</div>
<h1>Nijdam noren, maat 42</h1>
<p><s>€ 89,95</s> <big>€ 62,95</big>
<p>✓ Op voorraad<br>✓ Bestel binnen 2 uur 10 min, morgen in huis<br>✓ iDEAL, creditcard of achteraf betalen</p>
<button>In winkelmand</button>
