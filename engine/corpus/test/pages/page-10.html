<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Cable clips, 20 pack - Walmart.com</title>
<div><span>Departments</span> <span>Services</span></div>
<div>
<h1>Adhesive Cable Clips, 20 Pack, Black</h1>
<div>(4.2) 58 ratings</div>
<div>Now $5.49 <s>$7.99</s></div>
<button>Add to cart</button>
<div>Sold and shipped by <a href=/seller/1>QWXZHJK</a></div>
<div>Free 30-day returns</div>
<h2>About this item</h2>
<div>Holds cords up to 6 mm to desks and dashboards.</div></div>
<div>© 2027 Walmart. All Rights Reserved.</div>
