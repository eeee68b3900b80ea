<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#111;font:15px/1.35 "Nimbus Sans",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
s{opacity:.6}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:14px;background:#e11d48;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.ban{padding:9px;background:#e11d48;color:#fff;text-align:center;font-size:14px}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(204deg,#8882,#e11d4844)}
.hot{color:#d92d20}
.timer b{display:inline-block;margin:0 4px;padding:7px 10px;border-radius:5px;background:#e11d48;color:#fff;font-size:20px}
</style>
<div class=status><span>8:24</span><span>5G ▂▄▆ 96%</span></div>
<div class=ban>WAREHOUSE CLOSING</div>
<header>☰ &nbsp;GadgetPort</header>
<div class=pic>📱</div>
<h1>Apple iPhone 17 Pro 256GB, brand new</h1>
<p><span data-evidence="implausible_discount"><big class=hot>$129.00</big> <s>$1,099.00</s></span></p>
<div data-evidence="pressure_tactic">
<p>Doors close in<p class=timer><b>00</b>:<b>11</b>:<b>52</b></p></div>
<button>Get mine</button>
