<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>Why sourdough starters stall in winter – The Crumb Journal</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>body{font:17px/1.5 sans-serif;max-width:34em;margin:0 auto;padding:1em;color:#222}header,footer{padding:1em 0;color:#555}.logo{font-size:1.3em;font-weight:bold}button{font:inherit;padding:.6em 2em}</style>
</head>
<body>
<header><a class="logo" href="/not-enough-data.html">The Crumb Journal</a></header>
<main>
<article>
<h1>Why sourdough starters stall in winter</h1>
<p>By Odile Farrant · 5 minute read</p>
<p>Every January, bakers write in to say that their starter has died. It almost never has. Wild yeast slows by half for every eight degrees that the kitchen cools, so a jar that doubled by lunchtime in August may now need the whole night.</p>
<p>The cure is patience or warmth. Feed it with lukewarm water, stand it on top of the fridge, and judge it by how far it has risen rather than by the clock.</p>
<p>If a grey liquid gathers on top, pour it off and feed again. Only pink streaks or fur mean that it is time to start over.</p>
</article>
</main>
<footer><p><a href="#about">About</a> · © The Crumb Journal</p></footer>
</body>
</html>
