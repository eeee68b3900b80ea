<!doctype html>
<html lang="nl">
<meta charset="utf-8">
<title>Airfryer XL</title>
<header>Coolblue Outlet</header>
<h1>Philips Airfryer XL 6,2 liter</h1>
<p><s>€ 169,-</s> € 99,-<p>Actie stopt over 02:11:36</p>
<button>In mijn winkelwagen</button>
<footer><a href=/k>Klantenservice</a> <a href=/r>Retourneren</a> <a href=/v>Voorwaarden</a></footer>
