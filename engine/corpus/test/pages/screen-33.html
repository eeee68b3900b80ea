<!doctype html>
<html lang="es">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#1f2937;font:16px/1.35 "URW Bookman",serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
small{font-size:13px;opacity:.72}
s{opacity:.6}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:6px;background:#15803d;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.ban{padding:9px;background:#15803d;color:#fff;text-align:center;font-size:14px}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(111deg,#8882,#15803d44)}
.low{height:150px;font-size:76px}
.mid{display:block;margin:12px 16px;text-align:center}
.grid{display:grid;grid-template-columns:1fr 1fr;gap:16px 12px;margin:14px 16px}
</style>
<div class=status><span>8:21</span><span>5G ▂▄▆ 49%</span></div>
<div class=ban>Envío gratis a partir de 60 €</div>
<header>Almazara Los Llanos</header>
<div class=grid>
<div>
<div class="pic low">🫒</div>Picual 5 L<br><b>42,00 €</b><br><small>8,40 €/L</small></div>
<div>
<div class="pic low">🍾</div>Arbequina 500 ml<br><b>7,90 €</b> <s>9,50 €</s></div>
<div>
<div class="pic low">🧺</div>Cesta degustación<br><b>29,00 €</b></div>
<div>
<div class="pic low">🧼</div>Jabón de oliva<br><b>3,50 €</b> Agotado</div></div>
<button>Ver cesta</button><small class=mid>Aviso legal · Contacto · Devoluciones</small>
