<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#000;color:#f5f5f5;font:16px/1.35 "Roboto",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
p{margin:9px 16px}
small{font-size:13px;opacity:.72}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:14px;background:#0095f6;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(79deg,#8882,#0095f644)}
.low{height:150px;font-size:76px}
.av{display:inline-block;width:34px;border-radius:50%;background:#0095f6;color:#fff;text-align:center;font:normal 16px/34px sans-serif}
.sp{display:flex;justify-content:space-between;align-items:center}
.grid{display:grid;grid-template-columns:1fr 1fr;gap:16px 12px;margin:14px 16px}
</style>
<div class=status><span>18:49</span><span>4G ▂▄▆ 81%</span></div>
<header>‹ &nbsp;velvet.rail.boutique</header>
<p class=sp><i class=av>V</i><span><b>214</b> posts</span><span><b>8,902</b> followers</span>
<p><b>Velvet Rail Boutique</b><br><small>Clothing store</small><br>New arrivals weekly 🖤 UK delivery<br><span data-evidence="missing_identity">We don't do a website, inbox us to order</span></p>
<button>Follow</button>
<div class=grid>
<div>
<div class="pic low">👗</div>Satin midi £32</div>
<div>
<div class="pic low">👚</div>Knit top £18</div>
<div>
<div class="pic low">👖</div>Wide jeans £28</div>
<div>
<div class="pic low">🧣</div>Scarf £12</div></div>
