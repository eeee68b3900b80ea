<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Moon Lamp – Lumenest</title>
<header>Lumenest</header>
<main>
<h1>Levitating Moon Lamp</h1>
<p>$69.00 <s>$89.00</s></p>
<div>
<p>This price goes away in</p>
<div><b>01</b><small>hrs</small> <b>26</b><small>min</small> <b>40</b><small>sec</small></div></div>
<button>Add to cart</button>
<p>Three colour temperatures, walnut base.</main>
<footer>Lumenest Inc., 310 King St W, Kitchener ON N2G 1B7 <a href=/r>Refund policy</a> <a href=/c>Contact</a></footer>
