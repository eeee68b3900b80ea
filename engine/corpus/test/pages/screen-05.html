<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#050505;font:16px/1.35 "Roboto",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
p{margin:9px 16px}
small{font-size:13px;opacity:.72}
hr{border:0;border-top:1px solid #8884;margin:10px 0}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(235deg,#8882,#1877f244)}
.av{display:inline-block;width:34px;border-radius:50%;background:#1877f2;color:#fff;text-align:center;font:normal 16px/34px sans-serif}
.sp{display:flex;justify-content:space-between;align-items:center}
.you{width:fit-content;max-width:270px;padding:9px 13px;border-radius:17px;background:#8883}
</style>
<div class=status><span>18:25</span><span>4G ▂▄▆ 85%</span></div>
<header>Northside Buy, Swap &amp; Sell</header>
<p><i class=av>J</i> <b>Janelle Wu</b> <small>· 2h</small>
<p>Selling our Dewalt mitre saw, deck's finally finished. Paid $799, well used, $200 firm. Pick up Chermside, cash when you get here. NO PayID and no couriers, I've heard it all before 🙄</p>
<div class=pic>🪚</div>
<p class=sp><small>👍 4</small><small>3 comments</small></p><hr>
<p class=sp><span>Like</span><span>Comment</span><span>Send</span></p>
<p class=you><b>Rob T</b><br>Can grab it this arvo
