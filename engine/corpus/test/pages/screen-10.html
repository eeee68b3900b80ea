<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#202020;font:15px/1.35 "URW Gothic",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
small{font-size:13px;opacity:.72}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:2px;background:#6b21a8;color:#fff;font:inherit;font-weight:700}
footer{margin-top:18px;padding:20px 16px;background:#8882;font-size:14px}
footer p{margin:10px 0}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(110deg,#8882,#6b21a844)}
.timer b{display:inline-block;margin:0 4px;padding:7px 10px;border-radius:5px;background:#6b21a8;color:#fff;font-size:20px}
</style>
<div class=status><span>13:50</span><span>LTE ▂▄▆ 70%</span></div>
<header>The Lantern Bookshop</header>
<div class=pic>🎁</div>
<h1>Lantern e-gift card</h1>
<p>Buy a gift card and we'll email the code to your friends or family on the day you choose.<p class=timer><b>£10</b> <b>£25</b> <b>£50</b></p>
<button>Add to basket</button>
<p><small>Pay by card, Apple Pay or PayPal</small></p>
<footer>Lantern Books Ltd, 12 Bridge St, Ludlow SY8 1AN<br>Contact · Returns · Terms</footer>
