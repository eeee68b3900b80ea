<!doctype html>
<html lang="es">
<meta charset="utf-8">
<title>Guitarra clásica de cedro</title>
<div class=cab>Guitarras del Júcar <span>Outlet: hasta -70 %</span></div>
<div class=ficha>
<div>Guitarra clásica de estudio, tapa de cedro</div>
<div><s>420 €</s> 315 €</div>
<div>o 26,25 € al mes en 12 cuotas</div>
<div>Funda por 19 € más</div>
<button>Añadir a la cesta</button>
<div>Tarjeta, financiación o transferencia previa. Nunca te pediremos un Bizum por WhatsApp.</div></div>
<div><a href=/q>Quiénes somos</a> <a href=/e>Envíos y devoluciones</a> Calle Colón 5, 16002 Cuenca</div>
