<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Families lose thousands to puppy adverts</title>
<header>County Herald</header>
<article>
<h1>Families lose thousands to fake puppy adverts</h1>
<p>By Tom Aldous, 4 January 2027<p>Trading standards officers say eleven households paid for dogs that did not exist last month.<p>One victim said the advertiser told her to send a £250 deposit by bank transfer before any visit. Another was asked for gift cards.<p>Officers advise seeing a litter with its mother first. An investigation is continuing.</article>
<footer><a href=/c>Contact the newsroom</a></footer>
