<!doctype html>
<html lang="pt">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#1c1917;font:15px/1.35 "Liberation Sans",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
small{font-size:13px;opacity:.72}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:6px;background:#c2410c;color:#fff;font:inherit;font-weight:700}
footer{margin-top:18px;padding:20px 16px;background:#8882;font-size:14px}
footer p{margin:10px 0}
.end{position:absolute;inset:auto 0 0;padding-bottom:40px}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(346deg,#8882,#c2410c44)}
</style>
<div class=status><span>18:46</span><span>4G ▂▄▆ 34%</span></div>
<header>Cantinho Decor</header>
<div class=pic>🪞</div>
<h1>Espelho redondo com alça 50 cm</h1>
<p><big>R$ 119,90</big></p>
<button>Comprar</button>
<footer class=end><b>Atendimento</b>
<p><span data-evidence="missing_identity">Chama no Telegram: @cantinho_ofertas</span>
<p><small>© 2027 Todos os direitos reservados</small></footer>
