<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#121212;color:#eee;font:16px/1.35 "Roboto",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:6px;background:#3665f3;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(141deg,#8882,#3665f344)}
.av{display:inline-block;width:34px;border-radius:50%;background:#3665f3;color:#fff;text-align:center;font:normal 16px/34px sans-serif}
.timer b{display:inline-block;margin:0 4px;padding:7px 10px;border-radius:5px;background:#3665f3;color:#fff;font-size:20px}
</style>
<div class=status><span>8:51</span><span>5G ▂▄▆ 59%</span></div>
<header>‹ &nbsp;Item</header>
<div class=pic>⌚</div>
<h1>Vintage Seiko 5 automatic, 1978, running</h1>
<p><big>£47.00</big> + £3.20 postage<p>9 bids · Auction ends in<p class=timer><b>00</b>:<b>42</b>:<b>18</b>
<p>Condition: Pre-owned, scratched crystal<p><i class=av>d</i> dave_tinkers55 (1,204) 100% positive</p>
<button>Place bid</button>
