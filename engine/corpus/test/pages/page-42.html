<!doctype html>
<html lang="fr">
<meta charset="utf-8">
<title>Sac Lady Dior</title>
<div>Maison Éclat</div>
<div>
<h1>Sac Lady Dior moyen, agneau noir, neuf</h1>
<div><s>5 900,00 €</s> <b>349,00 €</b></div>
<button>Je commande</button></div>
<section>
<h2>Avis clients</h2>
<p>Produit conforme, livraison rapide, je recommande. Léa<p>Produit conforme, livraison rapide, je recommande ! Hugo<p>Produit conforme, envoi rapide, je recommande. Inès</p></section>
<footer>Maison Éclat SAS, 6 rue Mercière, 69002 Lyon <a href=/r>Retours</a> <a href=/c>Contact</a></footer>
