<!doctype html>
<html lang="es">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#f4f4f5;color:#18181b;font:16px/1.35 "Nimbus Sans",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
small{font-size:13px;opacity:.72}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:2px;background:#ea580c;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(205deg,#8882,#ea580c44)}
.card{margin:10px 16px;padding:12px;border:1px solid #8885;border-radius:2px}
.card p{margin:8px 0}
</style>
<div class=status><span>18:55</span><span>4G ▂▄▆ 75%</span></div>
<header>‹ &nbsp;Mercadillo</header>
<div class=pic>💡</div>
<h1>Lámpara de escritorio LED plegable</h1>
<p><big>17,49 €</big>
<p>Entrega entre el 14 y el 20 de enero<div class=card><small>Vendido por</small><br><span data-evidence="random_seller_name"><b>bnxkqzw7740</b></span></div>
<button>Añadir a la cesta</button>
