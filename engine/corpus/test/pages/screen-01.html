<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#111;font:16px/1.35 "Roboto",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
p{margin:9px 16px}
small{font-size:13px;opacity:.72}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.card{margin:10px 16px;padding:12px;border:1px solid #8885;border-radius:8px}
.card p{margin:8px 0}
.row{display:flex;gap:12px;align-items:center}
.th{padding:8px;font:normal 36px sans-serif;background:#8882;border-radius:6px}
.av{display:inline-block;width:34px;border-radius:50%;background:#0a7cff;color:#fff;text-align:center;font:normal 16px/34px sans-serif}
.mid{display:block;margin:12px 16px;text-align:center}
.me{width:fit-content;max-width:260px;margin-left:auto;padding:9px 13px;border-radius:17px;background:#0a7cff;color:#fff}
.you{width:fit-content;max-width:270px;padding:9px 13px;border-radius:17px;background:#8883}
.input{position:absolute;inset:auto 14px 28px;padding:11px 16px;border-radius:22px;background:#8882;color:#888}
</style>
<div class=status><span>13:17</span><span>LTE ▂▄▆ 33%</span></div>
<header>‹ &nbsp;<i class=av>M</i> Marcus</header>
<div class="card row"><i class=th>🚲</i>
<div><b>Trek FX 2 hybrid, large</b><br>$260 · Used</div></div><small class=mid>Today 4:12 PM</small>
<p class=me>Hi, is the Trek still for sale?<p class=you>It is. New chain in the fall, rides great<p class=me>Should I Zelle you something to hold it?<p class=you>No need, I'll keep it till Saturday. Ride it round the block first and pay me then, Zelle or cash<p class=me>Perfect, 10am?</p>
<div class=input>Aa</div>
