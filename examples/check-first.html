<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>Cloudstep Memory Foam Slippers – Snugharbor Living</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>body{font:17px/1.5 sans-serif;max-width:34em;margin:0 auto;padding:1em;color:#222}header,footer{padding:1em 0;color:#555}.logo{font-size:1.3em;font-weight:bold}button{font:inherit;padding:.6em 2em}</style>
</head>
<body>
<header><a class="logo" href="/check-first.html">Snugharbor Living</a></header>
<main>
<h1>Cloudstep Memory Foam Slippers</h1>
<p><del>$44.00</del> $29.00</p>
<p>Sale ends in 00:09:41</p>
<p>Only 3 left in stock</p>
<button>Add to cart</button>
<p>A fleece lining over a thick foam footbed, with a rubber sole for trips to the mailbox.</p>
</main>
<footer>
<p><a href="#contact">Contact</a> · <a href="#returns">Returns</a> · <a href="#privacy">Privacy</a></p>
<p>Snugharbor Living LLC, 640 Gannet Way, Astoria, OR 97103</p>
</footer>
</body>
</html>
