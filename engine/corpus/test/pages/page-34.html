<!doctype html>
<html lang="de">
<meta charset="utf-8">
<title>Sencha Kagoshima</title>
<header>Teehaus Obermaier</header>
<main>
<h1>Bio Sencha Kagoshima 100 g</h1>
<p>12,90 € <small>(129,00 €/kg) zzgl. 4,50 € Versand</small>
<p>Ziehzeit 01:30 Minuten. Sofort lieferbar.</p>
<button>In den Warenkorb</button>
<h2>Zahlungsarten</h2><ul><li>Vorkasse (3 % Skonto)<li>PayPal<li>Rechnung</ul>
<p>Bei Vorkasse versenden wir nach Zahlungseingang.</main>
<footer><a href=/i>Impressum</a> <a href=/w>Widerruf</a> Teehaus Obermaier e.K., Ludwigstr. 8, 94032 Passau</footer>
