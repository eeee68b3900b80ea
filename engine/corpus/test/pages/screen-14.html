<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fafafa;color:#222;font:15px/1.35 "Roboto",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h2{font-size:17px;margin:14px 16px 6px}
p{margin:9px 16px}
small{font-size:13px;opacity:.72}
hr{border:0;border-top:1px solid #8884;margin:10px 0}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:20px;background:#2563eb;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.card{margin:10px 16px;padding:12px;border:1px solid #8885;border-radius:20px}
.card p{margin:8px 0}
.row{display:flex;gap:12px;align-items:center}
.th{padding:8px;font:normal 36px sans-serif;background:#8882;border-radius:6px}
</style>
<div class=status><span>18:58</span><span>4G ▂▄▆ 42%</span></div>
<header><span data-evidence="random_seller_name">KJXQWZD</span> &nbsp;<small>Secure checkout</small></header>
<p><small>Cart › Shipping › <b>Payment</b></small>
<div class="card row"><i class=th>🛴</i>
<div>Folding e-scooter 350W<br><b>$289.00</b></div></div>
<h2>How would you like to pay?</h2>
<div class=card><small>○ Credit card (under maintenance)</small><hr><small>○ PayPal (under maintenance)</small><hr>◉ Zelle<p><span data-evidence="unprotected_payment">Send the total by Zelle to our accountant. Your order ships once it arrives.</span></div>
<button>I have paid</button>
