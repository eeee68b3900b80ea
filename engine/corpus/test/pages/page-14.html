<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Detroit Jacket | Carhartt</title>
<header><img src=l.svg alt="Carhartt"><nav>Men Women Boots</nav></header>
<main>
<h1>Duck Detroit Jacket</h1>
<p>$89.00 <s>$129.99</s>
<p>We have been building gear for hard work since 1889. Shop direct from us.</p>
<button>Add to cart</button></main>
<footer><a href=/c>Contact us</a> <a href=/r>Return policy</a> <a href=/p>Privacy</a>
<p>© 2027 Carhartt Official Store</footer>
