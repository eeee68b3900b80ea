<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Refurbished Dyson V10</title><table><tr><td>
<h2>Brennan Vac Repairs</h2>Independent Dyson and Miele specialists<tr><td>
<h1>Dyson V10 Animal, refurbished</h1>Traded in, stripped and cleaned in our workshop. Scratches on the bin.<br>Price when new €499<br><b>Our price €139</b><br>
<button>Buy</button><tr><td><h3>Reviews</h3>
<p>Dysen works grand, battery does the whole downstairs. – Maura<p>Quick post. – Declan<p>Wall bracket was missing, they sent one on. – Aoife<tr><td>18 Barrack Street, Cork · 021 496 0172 · <a href=/terms>Terms and returns</a></table>
