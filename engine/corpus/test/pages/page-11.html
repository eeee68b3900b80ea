<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>FS: Boss DD-8 delay</title>
<div class=crumb>Forum › Classifieds</div>
<h1>FS: Boss DD-8 delay, $105 shipped</h1>
<div class=post><b>tele_greg72</b>
<p>Two years on my board, velcro underneath. PayPal Goods &amp; Services, and I eat the fee.</div>
<div class=post><b>mothwing</b>
<p>Would you do $95 friends and family?</div>
<div class=post><b>tele_greg72</b>
<p>No F&amp;F, sorry, I got stung that way as a buyer. $100 with an invoice and it's yours.</div><a href=/reply>Reply</a>
