<!doctype html>
<html lang="es">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#253238;font:15px/1.35 "Roboto",sans-serif}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
small{font-size:13px;opacity:.72}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:14px;background:#0d9f8a;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(64deg,#8882,#0d9f8a44)}
.card{margin:10px 16px;padding:12px;border:1px solid #8885;border-radius:14px}
.card p{margin:8px 0}
.av{display:inline-block;width:34px;border-radius:50%;background:#0d9f8a;color:#fff;text-align:center;font:normal 16px/34px sans-serif}
</style>
<div class=status><span>18:04</span><span>4G ▂▄▆ 36%</span></div>
<div class=pic>🎮</div>
<p><big>70 €</big>
<h1>Nintento Wii con dos mandos</h1>
<p><small>En buen estado · Consolas</small>
<p>Era de mis hijos y lleva años en el armario. Quedamos en Getafe, la pruebas y me pagas en el momento, efectivo o Bizum.</p>
<div class=card><i class=av>P</i> Pilar G. ★★★★★ (23)</div>
<button>Chat</button>
