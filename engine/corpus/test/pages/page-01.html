<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Herdwick Throw – Fellside Woollens</title>
<div class=bar>Up to 70% off in our seconds corner</div>
<header><a href=/>Fellside Woollens</a><nav><a href=/throws>Throws</a> <a href=/gift>Gift cards</a></nav></header>
<main>
<h1>Herdwick Throw</h1>
<p><s>£110.00</s> £88.00</p>
<p>Only 3 left</p>
<button>Add to basket</button>
<p>100% undyed wool, big enough for friends and family to share on the sofa.</p><details open><summary>Paying</summary>Cards, PayPal, our own gift cards or BACS.</details></main>
<footer>Fellside Woollens Ltd, 4 Mill Brow, Kendal LA9 4QT. Company 07731904. <a href=/returns>Returns</a> <a href=/contact>Contact</a></footer>
