<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Amazon.co.uk: Tefal 28cm Frying Pan</title>
<div id=nav>All Today's Deals Gift Cards Sell</div>
<div id=dp><span id=productTitle>Tefal Comfort Max 28cm Stainless Steel Frying Pan</span>
<div>4.5 out of 5 stars 6,114 ratings</div>
<div>Lightning Deal</div>
<div>Ends in 03:41:09</div>
<div>78% claimed</div>
<div><span>-34%</span> <span>£21.99</span></div>
<div>RRP: <s>£33.50</s></div>
<div>Only 6 left in stock.</div><input type=submit value="Add to Basket">
<div>Sold by Amazon</div></div>
<div>
<h2>Products related to this item</h2>
<div>Sponsored · ZQVXKT Knife Set £12.99 <s>£79.99</s></div></div>
<div>Conditions of Use · Privacy Notice</div>
