<!doctype html>
<html lang="nl">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#111827;color:#f3f4f6;font:15px/1.35 "Nimbus Sans",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
h2{font-size:17px;margin:14px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
s{opacity:.6}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:8px;background:#f97316;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(2deg,#8882,#f9731644)}
.low{height:150px;font-size:76px}
</style>
<div class=status><span>13:02</span><span>LTE ▂▄▆ 58%</span></div>
<header>Restpartij Kanjers</header>
<div class="pic low">🎧</div>
<h1>Sony WH-1000XM6, nieuw in doos</h1>
<p><span data-evidence="implausible_discount">Van <s>€ 449,-</s> voor <big>€ 89,-</big></span></p>
<button>Bestel nu</button>
<h2>Ervaringen</h2>
<div data-evidence="templated_reviews">
<p>Kees: Geweldig product, snelle levering, echt een aanrader!<p>Fleur: Geweldig product, snelle levering, zeker een aanrader!<p>Bram: Geweldig product, vlotte levering, echt een aanrader!</p></div>
