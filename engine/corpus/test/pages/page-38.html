<!doctype html>
<html lang="de">
<meta charset="utf-8">
<title>Severin Wasserkocher | OTTO</title>
<main>
<h1>Severin Wasserkocher WK 3410, 1,7 l</h1>
<p>UVP 39,99 € <b>27,99 €</b> -30 %<p>nur noch heute<p>lieferbar, in 2-3 Werktagen bei dir</p>
<button>In den Warenkorb</button>
<h2>Kundenbewertungen</h2>
<p>Kocht schnell, der Deckel klemmt etwas.<p>Alles bestens.<p>Kabel dürfte länger sein.</main>
<footer><a href=/i>Impressum</a> <a href=/a>AGB</a></footer>
