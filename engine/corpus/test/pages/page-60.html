<!doctype html>
<html lang="it">
<meta charset="utf-8">
<title>Mini serra</title>
<div>Orto Facile</div>
<h1>Mini serra da balcone a 4 ripiani</h1>
<div>42,00 €</div>
<div>Te la teniamo da parte ancora per 09:27 minuti</div>
<button>Compra</button><h3>Dicono di noi</h3>
<div>Anna: Prodotto fantastico, ha superato le mie aspettative!</div>
<div>Luca: Prodotto fantastico, ha superato le mie aspettative!</div>
<div>Sara: Articolo fantastico, ha superato le mie aspettative!</div>
<div>Orto Facile srl, Via Emilia 7, 40026 Imola <a href=/r>Diritto di recesso</a></div>
