<!doctype html>
<html lang="fr">
<meta charset="utf-8">
<title>Guirlande solaire</title>
<div id=w>
<div>Jolie Terrasse</div>
<h1>Guirlande solaire 20 ampoules</h1>
<div>29,90 €</div>
<div>Dix mètres, étanche, huit heures d'autonomie.</div>
<button>Acheter</button></div>
<div id=footer>Une question ? jolieterrasse.sav@gmail.com<br>© 2027</div>
