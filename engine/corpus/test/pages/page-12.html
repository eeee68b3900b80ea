<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Kaapi Kottai Filter Blend</title>
<header>Kaapi Kottai</header>
<main>
<h1>Filter Coffee Blend 500 g</h1>
<p>₹420 <s>MRP ₹480</s>
<p>80% arabica, 20% chicory<p>5% off on prepaid UPI orders. Cards and cash on delivery also available.<p>140 bought this week</p>
<button>Buy now</button>
<h2>Reviews</h2><blockquote>Strong decoction, like my paati's.</blockquote><blockquote>Good</blockquote><blockquote>Pouch zip gave way but taste is first class.</blockquote></main>
<footer>Kaapi Kottai Foods Pvt Ltd, 22 Race Course Rd, Coimbatore 641018 · GSTIN 33AAHCK4172M1ZP · <a href=/refund>Refunds</a></footer>
