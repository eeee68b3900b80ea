<!doctype html>
<html lang="fr">
<meta charset="utf-8">
<title>Tapis de yoga – GrandBazar</title>
<header>GrandBazar, la place de marché</header>
<main>
<h1>Tapis de yoga antidérapant 6 mm</h1>
<p>21,99 €<p>Vendu et expédié par <a href=/v>xzkqpwt5531</a></p>
<button>Ajouter au panier</button>
<p>Sangle de transport fournie.</main>
<footer>GrandBazar SA, 40 quai de Bacalan, 33300 Bordeaux <a href=/m>Mentions légales</a></footer>
