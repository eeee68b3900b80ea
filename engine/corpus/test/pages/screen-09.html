<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#f5f6f8;color:#14213d;font:16px/1.35 "Roboto Condensed",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:20px;background:#d00000;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.url{margin:2px 14px 6px;padding:8px;border-radius:12px;background:#8883;text-align:center;font:15px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(63deg,#8882,#d0000044)}
.card{margin:10px 16px;padding:12px;border:1px solid #8885;border-radius:20px}
.card p{margin:8px 0}
.timer b{display:inline-block;margin:0 4px;padding:7px 10px;border-radius:5px;background:#d00000;color:#fff;font-size:20px}
</style>
<div class=status><span>8:33</span><span>5G ▂▄▆ 57%</span></div>
<div class=url>🔒 brightwell-diy.example</div>
<header>Brightwell DIY</header>
<div class=pic>🔩</div>
<h1>SKF 6203-2RS sealed bearing, pair</h1>
<p><big>£8.40</big> inc. VAT<div class=card>For delivery tomorrow, order within<p class=timer><b>03</b>h <b>18</b>m <b>44</b>s</div>
<p>✓ 240 in stock</p>
<button>Add to basket</button>
