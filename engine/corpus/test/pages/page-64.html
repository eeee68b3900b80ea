<!doctype html>
<html lang="nl">
<meta charset="utf-8">
<title>Dubbele fietstas</title>
<div>
<div>Fietstas Direct</div>
<div>
<h1>Dubbele fietstas 40 liter, waterdicht</h1>
<div>€ 44,95</div>
<div>Past op vrijwel elke bagagedrager.</div>
<button>Bestellen</button></div>
<div><a href=/p>Privacybeleid</a> <a href=/r>Retourbeleid</a><ul><li>Bedrijfsnaam:<li>Adres:<li>KvK-nummer:<li>Telefoon:</li></ul></div></div>
