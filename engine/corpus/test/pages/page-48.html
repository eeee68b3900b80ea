<!doctype html>
<html lang="es">
<meta charset="utf-8">
<title>ZonaMóvil</title>
<div>ZonaMóvil</div>
<div>
<h1>Samsumg Galaxy A56 256 GB, nuevo y precintado</h1><span>339,00 €</span>
<p>Pantalla de 6,7 pulgadas y batería de 5000 mAh.</p>
<button>Comprar</button>
<p>Tarjeta o PayPal</div>
<footer>ZonaMóvil S.L., Av. del Puerto 88, 46023 Valencia <a href=/c>Contacto</a> <a href=/d>Devoluciones</a></footer>
