<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Commuter Light Set</title><script type=application/ld+json>{"@type":"Product","description":"Was 299 now 29, Western Union only"}</script>
<header>NRTH Cycles</header><!-- Your Company Name -->
<div hidden>Sale ends in 00:09:59! Only 1 left!</div>
<div style="display:none">Gift cards are the only payment we accept</div>
<article>
<h1>Commuter Light Set 600</h1>
<p>$54.00 or 4 payments of $13.50</p>
<p>Runs 06:30 hours on low. USB-C.</p>
<button>Add to cart</button></article>
<footer><a href=/about>About NRTH</a> <a href=/returns>Returns</a> <a href=/contact>Contact</a>
<p>© 2027 NRTH Cycles Inc.</footer>
