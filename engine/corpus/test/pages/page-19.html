<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Home</title>
<div class=logo>VBNQRTZK</div>
<div class=grid>
<div>
<div>DeWalt 20V 6-Tool Combo Kit</div><span>$79.00</span> <s>$649.00</s></div>
<div>
<div>Milwaukee M18 Impact Wrench</div><span>$45.00</span> <s>$299.00</s></div>
<div>
<div>Honda EU2200i Generator</div><span>$98.00</span> <s>$1,199.00</s></div></div>
<div class=foot><a href=/p>Privacy</a> <a href=/s>Shipping</a>
<div>Company name:</div>
<div>Address:</div>
<div>Phone:</div></div>
