<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#18181b;color:#e4e4e7;font:15px/1.35 "Roboto",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
small{font-size:13px;opacity:.72}
s{opacity:.6}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:14px;background:#f59e0b;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(314deg,#8882,#f59e0b44)}
.mid{display:block;margin:12px 16px;text-align:center}
</style>
<div class=status><span>13:14</span><span>LTE ▂▄▆ 66%</span></div>
<header>Meridian Timepieces</header>
<div class=pic>⌚</div>
<p><small>NEW · BOX AND PAPERS</small>
<h1>Omega Speedmaster Moonwatch Professional</h1>
<p><span data-evidence="implausible_discount"><s>$7,800</s> <big>$3,120</big></span>
<p>42 mm steel, manual wind, five-year warranty</p>
<button>Add to cart</button><small class=mid>All major cards accepted</small>
