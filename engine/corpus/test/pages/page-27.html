<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Ridgeline 10x42</title>
<h2>Ridgeline Optics</h2>
<h1>Ridgeline HD 10x42 Binoculars</h1><dl><dt>Price<dd>$240.00<dt>Availability<dd>In stock</dl>
<button>Add to cart</button><h3>Payment</h3>
<p>Visa and Mastercard are accepted. Honestly, we'd rather you used Bitcoin, and we take a fifth off the bill when you do.</p><address>Ridgeline Optics LLC, 55 Main St, Bozeman, MT 59715</address><a href=/returns>Returns</a>
