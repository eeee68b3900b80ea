<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>Enamel Stovetop Kettle, 2 litres – Brackenmoor Kitchen</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>body{font:17px/1.5 sans-serif;max-width:34em;margin:0 auto;padding:1em;color:#222}header,footer{padding:1em 0;color:#555}.logo{font-size:1.3em;font-weight:bold}button{font:inherit;padding:.6em 2em}</style>
</head>
<body>
<header><a class="logo" href="/fine.html">Brackenmoor Kitchen</a></header>
<main>
<h1>Enamel Stovetop Kettle, 2 litres</h1>
<p><del>£48.00</del> £39.00</p>
<p>In stock. Order within 3 hrs 10 mins for delivery tomorrow.</p>
<button>Add to basket</button>
<p>Heavy steel under two coats of enamel, with a beech handle that stays cool. Works on gas and induction.</p>
<p>Pay by card, PayPal or bank transfer at the checkout.</p>
<h2>Customer reviews</h2>
<p>4.6 out of 5 from 58 reviews</p>
<p>The whistle is loud enough to hear from the garden. – Moira</p>
<p>Lid is a tight fit at first, and the cream is yellower than pictured. – Dev</p>
</main>
<footer>
<p><a href="#contact">Contact</a> · <a href="#returns">Returns</a> · <a href="#terms">Terms</a></p>
<p>Brackenmoor Kitchen Ltd, 12 Fuller's Yard, Hexham NE46 1ZZ. Company no. 08811234</p>
</footer>
</body>
</html>
