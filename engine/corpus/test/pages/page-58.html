<!doctype html>
<html lang="it">
<meta charset="utf-8">
<title>Piumino Maya</title>
<div class=logo>Hgtrkzx Store</div>
<div>
<h1>Piumino Mоnclеr Maya uomo, nuovo con cartellino</h1>
<div>890,00 €</div>
<div>Taglie dalla 1 alla 5</div>
<button>Acquista ora</button></div>
<div><a href=/c>Contatti</a> <a href=/r>Resi</a> © Hgtrkzx</div>
