<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#1c1c1c;font:15px/1.35 "Nimbus Sans",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h2{font-size:17px;margin:14px 16px 6px}
p{margin:9px 16px}
small{font-size:13px;opacity:.72}
hr{border:0;border-top:1px solid #8884;margin:10px 0}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:14px;background:#1f4d3a;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.url{margin:2px 14px 6px;padding:8px;border-radius:12px;background:#8883;text-align:center;font:15px Roboto,sans-serif}
.card{margin:10px 16px;padding:12px;border:1px solid #8885;border-radius:14px}
.card p{margin:8px 0}
.row{display:flex;gap:12px;align-items:center}
.th{padding:8px;font:normal 36px sans-serif;background:#8882;border-radius:6px}
.sp{display:flex;justify-content:space-between;align-items:center}
.mid{display:block;margin:12px 16px;text-align:center}
</style>
<div class=status><span>18:34</span><span>4G ▂▄▆ 46%</span></div>
<div class=url>🔒 hartleyseeds.example/checkout</div>
<header>Hartley Seeds</header>
<div class="card row"><i class=th>🌱</i>
<div>Heritage tomato collection<br><b>£14.50</b></div></div>
<h2>Payment</h2>
<div class=card>◉ Credit or debit card<hr>○ PayPal<hr>○ Bank transfer<br><small>We dispatch when your transfer clears</small></div>
<div class=card><small>Gift card or discount code</small></div>
<p class=sp><span>Delivery</span><span>£2.95</span>
<p class=sp><b>Total</b><b>£17.45</b></p>
<button>Pay now</button><small class=mid>Refund policy · Terms · Contact</small>
