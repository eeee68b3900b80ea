<!doctype html>
<html lang="nl">
<meta charset="utf-8">
<title>Kaasboerderij De Wijngaard</title>
<h1>Kaasboerderij De Wijngaard</h1>
<p>Lekker voor een avond met vrienden en familie.</p><table><tr><td>Jong belegen, 1 kg<td>€ 14,50<td>
<button>Bestel</button><tr><td>Oude brokkel, 500 g<td>€ 11,25<td>
<button>Bestel</button><tr><td>Komijnekaas, 500 g<td>€ 8,40<td>Uitverkocht</table>
<p>Afrekenen met iDEAL, of met een Tikkie als je het komt ophalen.</p>
<footer>Lekdijk 73, 2865 LB Ammerstol · KvK 24398817 · kaasdewijngaard@gmail.com · <a href=/v>Voorwaarden</a></footer>
