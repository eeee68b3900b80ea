<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#f0f9ff;color:#0c2a3e;font:15px/1.35 "Nimbus Sans",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
p{margin:9px 16px}
small{font-size:13px;opacity:.72}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:6px;background:#0369a1;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.ban{padding:9px;background:#0369a1;color:#fff;text-align:center;font-size:14px}
.card{margin:10px 16px;padding:12px;border:1px solid #8885;border-radius:6px}
.card p{margin:8px 0}
.row{display:flex;gap:12px;align-items:center}
.th{padding:8px;font:normal 36px sans-serif;background:#8882;border-radius:6px}
.sp{display:flex;justify-content:space-between;align-items:center}
.mid{display:block;margin:12px 16px;text-align:center}
</style>
<div class=status><span>8:06</span><span>5G ▂▄▆ 94%</span></div>
<header>‹ &nbsp;Your basket · AquaPure</header>
<div class=ban><span data-evidence="pressure_tactic">We can only hold these for 06:48</span></div>
<div class="card row"><i class=th>🚿</i>
<div>Filtered shower head<br>Chrome · Qty 1<br><b>$59.00</b></div></div>
<div class="card row"><i class=th>🧴</i>
<div>Spare cartridge<br>Qty 2<br><b>$24.00</b></div></div>
<p class=sp><b>Subtotal</b><b>$83.00</b></p>
<button>Check out</button><small class=mid>Visa · Mastercard · PayPal</small>
