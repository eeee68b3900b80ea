<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fffaf3;color:#33261c;font:15px/1.35 "P052",serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
small{font-size:13px;opacity:.72}
s{opacity:.6}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:20px;background:#b4532a;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.ban{padding:9px;background:#b4532a;color:#fff;text-align:center;font-size:14px}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(188deg,#8882,#b4532a44)}
.hot{color:#d92d20}
</style>
<div class=status><span>13:08</span><span>LTE ▂▄▆ 72%</span></div>
<div class=ban>Up to 70% off last season's colours</div>
<header>☰ &nbsp;Oxbow Leather</header>
<div class=pic>👜</div>
<h1>Market Tote in Chestnut</h1>
<p>★★★★★ 86 reviews<p><big>$148</big> <s>$185</s>
<p><small>or 4 interest-free payments of $37</small>
<p class=hot>Just 2 left in this colour</p>
<button>Add to bag</button>
<p>100% vegetable-tanned hide
