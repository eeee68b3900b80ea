<!doctype html>
<html lang="it">
<meta charset="utf-8">
<title>Trapunta matrimoniale</title>
<header>Casa Morbida</header>
<article>
<h1>Trapunta matrimoniale in microfibra</h1>
<p>Prezzo di listino 165,00 €, da noi 39,00 €<p>Imbottitura da 350 g/m², lavabile in lavatrice.</p>
<button>Aggiungi al carrello</button></article>
<footer>Casa Morbida srl, Via Pistoiese 210, 59100 Prato, P. IVA 02291180970 <a href=/c>Condizioni di vendita</a></footer>
