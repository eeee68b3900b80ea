<!doctype html>
<html lang="fr">
<meta charset="utf-8">
<title>Savon au laurier</title>
<header>Atelier Ysolde <nav><a href=/k>Cartes cadeaux</a></nav></header>
<h1>Savon surgras au laurier</h1>
<p>7,50 €</p>
<p>Commandez dans les 2 h 05 min pour un départ aujourd'hui.</p>
<button>Ajouter au panier</button>
<p>Nos cartes cadeaux s'utilisent en ligne : saisissez le code au paiement et complétez par carte bancaire.</p>
<footer><a href=/m>Mentions légales</a> <a href=/c>CGV</a> SIRET 829 104 337 00019</footer>
