<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>VoltMarket</title>
<header>VoltMarket</header>
<section>
<h1>Nintendo Switch 2 Console with Mario Kart World</h1>
<p>$59.00</p>
<p>Factory sealed. Unclaimed freight means we can pass the saving on.</p>
<button>Buy it now</button>
<p>Visa · Mastercard · PayPal</section>
<footer>VoltMarket LLC, 77 Commerce Way, Dover, DE 19904 <a href=/r>Returns</a> <a href=/c>Contact</a></footer>
