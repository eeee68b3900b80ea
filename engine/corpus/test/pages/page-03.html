<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Pentax K1000 with 50mm f/2 | eBay</title>
<div class=x-item>
<h1>Pentax K1000 35mm SLR with 50mm f/2, meter works</h1>
<div><a href=/usr/x>rkowalski_1961</a> (843) 99.6% positive</div>
<div>US $61.00</div>
<div>7 bids · Ends in 2h 14m</div>
<div>Condition: Used</div><a role=button>Place bid</a>
<div>Payments: PayPal, Google Pay, Visa</div>
<section>
<h2>Item description from the seller</h2>
<p>Paid $300 for it with the service. New light seals last spring. Please don't ask me to take Zelle or close the auction early.</p></section></div>
