<!doctype html>
<html lang="de">
<meta charset="utf-8">
<title>Thermomix TM6 | kleinanzeigen.de</title>
<article>
<h1>Thermomix TM6, zwei Jahre alt</h1>
<h2>640 € VB</h2>
<div>Nur Versand</div>
<p>Läuft einwandfrei, wir kochen einfach zu selten. Abholung klappt wegen Schichtdienst leider nicht. Bezahlt wird vorab per PayPal, und zwar über die Freunde-Option, mit dem anderen hatte ich nur Ärger.</p></article><aside>Sabine · Privater Nutzer <button>Nachricht schreiben</button></aside>
