<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Brompton C Line | eBay</title>
<h1>Brompton C Line Explore, 2023, racing green</h1>
<div>£820.00</div>
<div>Condition: Used</div>
<div>Seller: helen.marsh4 (2)</div>
<button>Buy it now</button>
<h2>Description</h2>
<div>Lovely bike, about 400 miles. One thing: please don't press Buy it now, those orders get cancelled. Text me for my sort code and it goes out the same day.</div>
<footer>Copyright © 1995-2027 eBay Inc.</footer>
