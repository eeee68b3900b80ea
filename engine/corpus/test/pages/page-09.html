<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Winter sale – Paperlark</title>
<header>Paperlark Stationery</header>
<h1>Winter sale</h1>
<p>Up to 70% off until 24 January.</p><ul><li><a href=/a>A5 dot notebook</a> <del>$24</del> <ins>$17</ins><li><a href=/b>Lamy Safari fountain pen</a> <del>$37</del> <ins>$29</ins><li><a href=/c>Brass ruler</a> <del>$18</del> <ins>$12</ins><li><a href=/d>Washi tape trio</a> <del>$12</del> <ins>$7</ins> Sold out<li><a href=/e>Leather folio</a> $140, or from $12/month<li><a href=/f>Letter set</a> <del>$16</del> <ins>$11</ins></ul>
<footer><a href=/contact>Get in touch</a> <a href=/ship>Shipping &amp; returns</a> Paperlark Pty Ltd ABN 53 610 774 281</footer>
