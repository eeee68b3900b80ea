<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#0f1111;font:15px/1.35 "Liberation Sans",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h2{font-size:17px;margin:14px 16px 6px}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:8px;background:#c45500;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.card{margin:10px 16px;padding:12px;border:1px solid #8885;border-radius:8px}
.row{display:flex;gap:12px;align-items:center}
.th{padding:8px;font:normal 36px sans-serif;background:#8882;border-radius:6px}
</style>
<div class=status><span>8:42</span><span>5G ▂▄▆ 98%</span></div>
<header>‹ &nbsp;Tidewater Kitchen</header>
<div class="card row"><i class=th>🍳</i>
<div><b>Carbon steel skillet, 11 in</b><br>$49.00 · In stock</div></div>
<button>Add to cart</button>
<h2>Reviews 4.6 (212)</h2>
<div class=card><b>Noor</b> ★★★★★<br>Eggs slide after a week of seasoning.</div>
<div class=card><b>Bill H.</b> ★★★★★<br>Love it</div>
<div class=card><b>Cass</b> ★★★☆☆<br>Heavier than I thought and the handle gets hot.</div>
<div class=card><b>Omar</b> ★★★★★<br>Works on induction, no warping so far.</div>
