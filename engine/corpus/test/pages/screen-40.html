<!doctype html>
<html lang="it">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#3c4858;font:15px/1.35 "Nimbus Sans",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
small{font-size:13px;opacity:.72}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:2px;background:#f9423a;color:#fff;font:inherit;font-weight:700}
.ghost{background:none;color:#f9423a;border:1px solid}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(80deg,#8882,#f9423a44)}
.hot{color:#d92d20}
</style>
<div class=status><span>13:20</span><span>LTE ▂▄▆ 60%</span></div>
<header>‹ &nbsp;Annuncio</header>
<div class=pic>🎸</div>
<h1>Chitarra Yamaha Pacifica 112</h1>
<p><big class=hot>130 €</big> <small>Bologna · Privato</small>
<p>Usata per tre anni, qualche segno sul corpo. Si prova a casa mia oppure spedisco con il pagamento protetto del sito. Postepay e simili no, grazie.</p>
<button>Acquista</button>
<button class=ghost>Contatta</button>
