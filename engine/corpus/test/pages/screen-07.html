<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#000;color:#fff;font:16px/1.35 "Roboto",sans-serif}
p{margin:9px 16px}
small{font-size:13px;opacity:.72}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:14px;background:#fe2c55;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(329deg,#8882,#fe2c5544)}
.tall{height:440px}
.card{margin:10px 16px;padding:12px;border:1px solid #8885;border-radius:14px}
.card p{margin:8px 0}
.row{display:flex;gap:12px;align-items:center}
.th{padding:8px;font:normal 36px sans-serif;background:#8882;border-radius:6px}
.sp{display:flex;justify-content:space-between;align-items:center}
.mid{display:block;margin:12px 16px;text-align:center}
</style>
<div class=status><span>13:59</span><span>LTE ▂▄▆ 31%</span></div>
<p class=mid>Following &nbsp; <b>For You</b></p>
<div class="pic tall">🧶</div>
<p class=sp><small>00:23 / 01:05</small><small>♥ 12.4K</small>
<p><b>@hookedbyhana</b><br>Everything you need for your first blanket, in one box<div class="card row"><i class=th>📦</i>
<div>Beginner crochet kit<br><b>$26.00</b> · Free returns</div></div>
<button>Buy in Shop</button>
