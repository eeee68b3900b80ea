<!doctype html>
<html lang="de">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#262626;font:16px/1.35 "Liberation Sans",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h2{font-size:17px;margin:14px 16px 6px}
p{margin:9px 16px}
hr{border:0;border-top:1px solid #8884;margin:10px 0}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:14px;background:#7c3aed;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.card{margin:10px 16px;padding:12px;border:1px solid #8885;border-radius:14px}
.card p{margin:8px 0}
.row{display:flex;gap:12px;align-items:center}
.th{padding:8px;font:normal 36px sans-serif;background:#8882;border-radius:6px}
</style>
<div class=status><span>8:39</span><span>5G ▂▄▆ 51%</span></div>
<header>‹ &nbsp;Wärmewunder</header>
<div class="card row"><i class=th>🧦</i>
<div>Beheizbare Socken mit Akku<br><b>34,90 €</b></div></div>
<h2>Bewertungen</h2>
<div data-evidence="templated_reviews">
<p><b>Monika</b> ★★★★★<br>Ich bin begeistert von [Produktname]! Klare Empfehlung.</p><hr>
<p><b>Uwe</b> ★★★★★<br>[Produktname] ist sein Geld wert. Klare Empfehlung.</p><hr>
<p><b>Petra</b> ★★★★★<br>Top Qualität, schnelle Lieferung. Klare Empfehlung.</p></div>
<button>Kaufen</button>
