<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Kids Addidas trainers size 3 | Gumtree</title>
<main>
<h1>Kids Addidas trainers size 3</h1><h3>£6</h3>
<p>Stirling</p>
<h2>Description</h2>
<p>My lad wore these for one term of PE then shot up. Bit muddy underneath. Collection from Causewayhead, pay when you're here.</p>
<div>Shona · Posting for 6+ years</div>
<button>Message</button></main><aside>
<h2>You may also like</h2><a href=/p/1>iPhone 17 sealed £150</a></aside>
