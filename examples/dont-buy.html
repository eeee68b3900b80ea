<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>Dyson V15 Detect Cordless Vacuum – Dockside Overstock</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>body{font:17px/1.5 sans-serif;max-width:34em;margin:0 auto;padding:1em;color:#222}header,footer{padding:1em 0;color:#555}.logo{font-size:1.3em;font-weight:bold}button{font:inherit;padding:.6em 2em}</style>
</head>
<body>
<header><a class="logo" href="/dont-buy.html">Dockside Overstock</a></header>
<main>
<h1>Dyson V15 Detect Cordless Vacuum</h1>
<p>Brand new in a sealed box</p>
<p><del>$749.00</del> $89.00</p>
<button>Buy now</button>
<p>Laser head, sixty minutes of run time and all five tools.</p>
<p>Payment by Zelle only, no refunds.</p>
</main>
<footer>
<p>Questions? dockside.deals88@gmail.com</p>
</footer>
</body>
</html>
