<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#191919;font:15px/1.35 "Roboto",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
h2{font-size:17px;margin:14px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:8px;background:#fb7701;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(32deg,#8882,#fb770144)}
.low{height:150px;font-size:76px}
.hot{color:#d92d20}
</style>
<div class=status><span>13:32</span><span>LTE ▂▄▆ 68%</span></div>
<header>‹ &nbsp;Details</header>
<div class="pic low">🥤</div>
<h1><span data-evidence="brand_misspelling">Stan1ey</span> Quencher H2.0 Tumbler 40 oz, new</h1>
<p><big class=hot>$27.99</big>
<p>Sold by <span data-evidence="random_seller_name"><b>ZXQWPLKT</b></span></p>
<h2>Item reviews</h2>
<div data-evidence="templated_reviews">
<p>a***1 ★★★★★<br>Very nice goods, I like it very much<p>m***k ★★★★★<br>Very nice goods, I like it very much!<p>t***9 ★★★★★<br>Very nice goods, I love it very much</p></div>
<button>Add to cart</button>
