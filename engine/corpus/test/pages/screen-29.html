<!doctype html>
<html lang="fr">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#161a1d;color:#f1f1f1;font:16px/1.35 "Roboto",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
p{margin:9px 16px}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:20px;background:#09757d;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.card{margin:10px 16px;padding:12px;border:1px solid #8885;border-radius:20px}
.card p{margin:8px 0}
.row{display:flex;gap:12px;align-items:center}
.th{padding:8px;font:normal 36px sans-serif;background:#8882;border-radius:6px}
.me{width:fit-content;max-width:260px;margin-left:auto;padding:9px 13px;border-radius:17px;background:#09757d;color:#fff}
.you{width:fit-content;max-width:270px;padding:9px 13px;border-radius:17px;background:#8883}
.input{position:absolute;inset:auto 14px 28px;padding:11px 16px;border-radius:22px;background:#8882;color:#888}
</style>
<div class=status><span>18:13</span><span>4G ▂▄▆ 77%</span></div>
<header>← &nbsp;manon.dressing31</header>
<div class="card row"><i class=th>👢</i>
<div>Bottines Sézane 38, portées<br><b>55,00 €</b></div></div>
<p class=me>Je peux te faire un PayPal entre proches pour éviter les frais ?<p class=you>Non désolée, je reste sur l'appli, c'est plus sûr pour nous deux<p class=you>Clique sur Acheter et je dépose le colis demain</p>
<button>Acheter</button>
<div class=input>Envoyer un message</div>
