<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Buy Habitat Velvet Cushion | Argos</title><nav>Shop · Trending · Stores</nav>
<main>
<h1>Habitat Velvet Star Cushion, Green, 43x43cm</h1><span>Clearance</span>
<h2>£4.00</h2>
<p>Was £16.00. Save 75%</p>
<button>Add to trolley</button>
<p>Collect from a store today. Removable cover, machine washable.</p></main>
<footer><a href=/help>Help</a> <a href=/terms>Terms and conditions</a> © Argos Limited 2027</footer>
