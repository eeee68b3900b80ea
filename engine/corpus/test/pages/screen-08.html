<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#222;font:15px/1.35 "Nimbus Sans",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
small{font-size:13px;opacity:.72}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:6px;background:#007782;color:#fff;font:inherit;font-weight:700}
.ghost{background:none;color:#007782;border:1px solid}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(16deg,#8882,#00778244)}
</style>
<div class=status><span>18:16</span><span>4G ▂▄▆ 44%</span></div>
<header>‹ &nbsp;lottie_k92 <small>★ 4.9 (61)</small></header>
<div class=pic>🧥</div>
<h1>Barbour Bedale wax jacket</h1>
<p><small>M / UK 12 · Satisfactory · Barbour</small>
<p><big>£45.00</big><br><small>£47.95 includes Buyer Protection</small>
<p>RRP £249. Ten years of dog walks, torn pocket lining and needs a rewax. Through the app only please.</p>
<button class=ghost>Make an offer</button>
<button>Buy now</button>
