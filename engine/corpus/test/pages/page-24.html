<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Fig Candle</title>
<header>Willow &amp; Wick</header>
<main>
<h1>Black Fig Soy Candle</h1><span>$22.00</span>
<button>Add to cart</button>
<p>Poured in small batches. Burns for about 45 hours.</p></main>
<footer><h3>Our store</h3>
<p>Share contact information, store details, and brand content with your customers.<p>123 Example Street, Your City</p><a href=/policies/privacy>Privacy policy</a></footer>
