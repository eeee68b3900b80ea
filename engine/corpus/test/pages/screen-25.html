<!doctype html>
<html lang="de">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#f7f7f5;color:#1a1a1a;font:16px/1.35 "Nimbus Sans",sans-serif}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
s{opacity:.6}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:2px;background:#9a3412;color:#fff;font:inherit;font-weight:700}
footer{margin-top:18px;padding:20px 16px;background:#8882;font-size:14px}
footer p{margin:10px 0}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.url{margin:2px 14px 6px;padding:8px;border-radius:12px;background:#8883;text-align:center;font:15px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(95deg,#8882,#9a341244)}
.low{height:150px;font-size:76px}
</style>
<div class=status><span>13:05</span><span>LTE ▂▄▆ 25%</span></div>
<div class=url>🔒 holzwerk-ammer.example</div>
<div class="pic low">🪵</div>
<h1>Schneidebrett Eiche 40 × 30 cm</h1>
<p><big>39,00 €</big> <s>52,00 €</s>
<p>Winterpreis gültig bis 31.01.</p>
<button>In den Warenkorb</button>
<footer><b>Holzwerk Ammer GmbH</b>
<p>Am Sägewerk 3, 82362 Weilheim<br>Tel. 0881 924 7710<p>Impressum · AGB · Widerruf<p>PayPal · Visa · Rechnung · Vorkasse</footer>
