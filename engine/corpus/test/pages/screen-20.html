<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fffdf7;color:#2b2b2b;font:15px/1.35 "C059",serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h2{font-size:17px;margin:14px 16px 6px}
p{margin:9px 16px}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:2px;background:#a16207;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.card{margin:10px 16px;padding:12px;border:1px solid #8885;border-radius:2px}
.card p{margin:8px 0}
.sp{display:flex;justify-content:space-between;align-items:center}
</style>
<div class=status><span>18:40</span><span>4G ▂▄▆ 40%</span></div>
<header>Golden Hive Skincare</header>
<p class=sp><b>Propolis night cream</b><b>$34.00</b></p>
<button>Add to cart</button>
<h2>Loved by thousands</h2>
<div data-evidence="templated_reviews">
<div class=card>★★★★★ Emily R.<br>I bought this for my mother and she absolutely loves it. Great value!</div>
<div class=card>★★★★★ Jason P.<br>I bought this for my wife and she absolutely loves it. Great quality!</div>
<div class=card>★★★★★ Tina W.<br>I bought this for my sister and she absolutely loves it. Great price!</div></div>
