<!doctype html>
<html lang="de">
<meta charset="utf-8">
<title>Nackenkissen</title>
<div class=a>Schlafgut</div>
<div class=b>
<h1>Ergonomisches Nackenkissen</h1>
<div>44,95 €</div>
<div>Gerade sehen sich 38 weitere Kunden dieses Kissen an</div>
<div>Unser Lager ist fast leer: 4 Stück übrig</div>
<button>Jetzt kaufen</button>
<div>Bezug bei 60 Grad waschbar.</div></div>
<div class=c>Schlafgut GmbH · Hafenweg 12 · 48155 Münster · <a href=/i>Impressum</a> · <a href=/a>AGB</a></div>
