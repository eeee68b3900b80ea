<!doctype html>
<html lang="es">
<meta charset="utf-8">
<title>Sérum de vitamina C</title>
<header>Brillo Natural</header>
<h1>Sérum de vitamina C 30 ml</h1>
<p>24,90 €</p>
<button>Lo quiero</button>
<h2>Opiniones</h2><ul><li>★★★★★ Excelente producto, muy buena calidad.<li>★★★★★ Muy buen producto, lo recomiendo a todos.<li>★★★★★ Producto increíble, compra perfecta.<li>★★★★★ Gran calidad, excelente compra.<li>★★★★★ Excelente calidad, muy recomendado.</li></ul>
<footer>Brillo Natural S.L., C/ Feria 23, 41003 Sevilla <a href=/l>Aviso legal</a></footer>
