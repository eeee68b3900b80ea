<!doctype html>
<html lang="es">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#000;color:#fafafa;font:15px/1.35 "Roboto",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
p{margin:9px 16px}
small{font-size:13px;opacity:.72}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(158deg,#8882,#3797f044)}
.av{display:inline-block;width:34px;border-radius:50%;background:#3797f0;color:#fff;text-align:center;font:normal 16px/34px sans-serif}
</style>
<div class=status><span>13:38</span><span>LTE ▂▄▆ 62%</span></div>
<header><i class=av>z</i> zapas.top.madrid</header>
<div class=pic>👟</div>
<p>♡ &nbsp; 312 Me gusta<p><b>zapas.top.madrid</b> Tu tienda de zapatillas 🔥 Modelo retro, tallas 38 a 45, 55 €<p><span data-evidence="missing_identity">Pedidos únicamente por mensaje privado</span>
<p><span data-evidence="unprotected_payment">Tu par sale cuando nos entra el Bizum, no hacemos contra reembolso</span>
<p><small>Hace 3 horas</small>
