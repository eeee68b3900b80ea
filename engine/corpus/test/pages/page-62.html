<!doctype html>
<html lang="nl">
<meta charset="utf-8">
<title>Steam Deck OLED | Marktplaats</title>
<main>
<h1>Steam Deck OLED 512 GB</h1>
<div>€ 360,00</div>
<div>Conditie: Gebruikt · Verzenden</div>
<div>Half jaar oud, met hoes. Aan dat gedoe met Kopersbescherming doe ik niet mee. Je krijgt een Tikkie en zodra die betaald is loop ik naar het PostNL-punt.</div>
<div>Jordy · 2 weken actief</div>
<button>Bericht</button></main>
