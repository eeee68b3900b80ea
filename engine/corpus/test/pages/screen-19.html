<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#222;font:16px/1.35 "Liberation Sans",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
small{font-size:13px;opacity:.72}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:20px;background:#0f766e;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(173deg,#8882,#0f766e44)}
</style>
<div class=status><span>13:23</span><span>LTE ▂▄▆ 27%</span></div>
<header>☰ &nbsp;<span data-evidence="random_seller_name">Tkzrwqvb</span></header>
<div class=pic>🪴</div>
<h1>Self-watering planters, set of 3</h1>
<p><big>$23.90</big>
<p>Colour: Sage<p>Sold by <span data-evidence="random_seller_name">Tkzrwqvb</span></p>
<button>Add to cart</button>
<p><small>Each pot holds ten days of water. Ships in 3 to 5 days.</small>
