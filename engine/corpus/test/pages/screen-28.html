<!doctype html>
<html lang="fr">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#1a1a1a;font:15px/1.35 "Nimbus Sans",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h2{font-size:17px;margin:14px 16px 6px}
p{margin:9px 16px}
small{font-size:13px;opacity:.72}
hr{border:0;border-top:1px solid #8884;margin:10px 0}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:6px;background:#0f4c81;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.card{margin:10px 16px;padding:12px;border:1px solid #8885;border-radius:6px}
.card p{margin:8px 0}
.sp{display:flex;justify-content:space-between;align-items:center}
</style>
<div class=status><span>13:56</span><span>LTE ▂▄▆ 64%</span></div>
<header>Librairie du Port</header>
<h2>Votre commande</h2>
<p class=sp><span>Atlas des phares de Bretagne</span><b>35,00 €</b>
<p class=sp><span>Livraison en point relais</span><span>3,00 €</span></p><hr>
<h2>Mode de paiement</h2>
<div class=card>○ Carte bancaire</div>
<div class=card>○ PayPal, en 4 fois sans frais</div>
<div class=card>◉ Virement bancaire<br><small>Expédition à réception des fonds</small></div>
<p>☑ J'accepte les conditions de vente</p>
<button>Commander 38,00 €</button>
