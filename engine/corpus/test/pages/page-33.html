<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Pet fountain</title>
<div>DealNook</div>
<div>
<h1>Quiet Cat Water Fountain 2L</h1>
<div>$25.99</div>
<button>Buy now</button></div>
<div>
<h2>Reviews (3)</h2>
<p>This {{product}} changed my life!<p>Great {{product}}, fast shipping to {{city}}.<p>Perfect quality, very happy.</p></div>
<footer>Need us? dealnook.help77@outlook.com</footer>
