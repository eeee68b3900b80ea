<!doctype html>
<html lang="es">
<meta charset="utf-8">
<title>Bichón maltés | Milanuncios</title>
<div>
<h1>Cachorros de bichón maltés</h1>
<div>450 €</div>
<div>Teruel · Particular</div>
<p>Criados en casa, con su primera vacuna. Como viene mucho curioso, la dirección la doy cuando me llegue la señal de 120 € por Bizum. El resto ya lo hablamos.</p>
<button>Mensaje</button></div>
