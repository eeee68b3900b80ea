<!doctype html>
<html lang="es">
<meta charset="utf-8">
<title>Fuente de gres</title>
<header>Txirrindu Zeramika</header>
<main>
<h1>Fuente de gres esmaltado 30 cm</h1>
<p>38,00 € IVA incluido<p>Quedan 2 unidades</p>
<button>Añadir al carrito</button>
<p>Puedes pagar con tarjeta, PayPal, Bizum o transferencia.</main>
<footer>Txirrindu S.L. · CIF B75120943 · Kale Nagusia 11, 20400 Tolosa · <a href=/a>Aviso legal</a> · <a href=/d>Devoluciones</a></footer>
