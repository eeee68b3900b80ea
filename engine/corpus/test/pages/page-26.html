<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Bamboo shoe rack</title>
<header><a href=/>Fjdkslwq</a></header>
<main>
<h1>Four-tier bamboo shoe rack</h1>
<p>$34.90<p>Holds twelve pairs. Tools included.<p>Sold by Fjdkslwq</p>
<button>Add to cart</button></main>
<footer>
<p>1140 Harbor Blvd, Fullerton, CA 92832 · (714) 555-0148</p><a href=/c>Contact</a> <a href=/r>Returns</a> <a href=/t>Terms</a></footer>
