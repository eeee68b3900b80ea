<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Posturely Back Brace</title>
<div class=h>Posturely</div>
<div class=p>
<h1>Everyday Back Brace</h1>
<div>£27.50</div>
<button>Order now</button></div>
<div class=r>
<div>From our customers</div>
<div><i>Anna K.</i>
<div>As a nurse, I have tried many products and this is by far the best. Highly recommended!</div></div>
<div><i>Paul D.</i>
<div>As a driver, I have tried many products and this is by far the best. Highly recommended!</div></div>
<div><i>Rita S.</i>
<div>As a teacher, I have tried many products and this is by far the finest. Highly recommended!</div></div></div>
<div>Posturely Ltd, 2 Vine Court, Derby DE1 3AH · <a href=/r>Returns</a></div>
