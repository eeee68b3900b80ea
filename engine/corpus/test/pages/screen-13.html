<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#111;font:16px/1.35 "Liberation Sans",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
small{font-size:13px;opacity:.72}
s{opacity:.6}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:6px;background:#111111;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.url{margin:2px 14px 6px;padding:8px;border-radius:12px;background:#8883;text-align:center;font:15px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(251deg,#8882,#11111144)}
.mid{display:block;margin:12px 16px;text-align:center}
.timer b{display:inline-block;margin:0 4px;padding:7px 10px;border-radius:5px;background:#111111;color:#fff;font-size:20px}
</style>
<div class=status><span>13:41</span><span>LTE ▂▄▆ 29%</span></div>
<div class=url>🔒 <span data-evidence="brand_misspelling">newbalance-uk-factory.example</span></div>
<header>☰ &nbsp;New Balance</header>
<div class=pic>👟</div>
<p><small>Home / Men / Lifestyle</small>
<h1>574 Core, Grey</h1>
<p><big>£62.00</big> <s>£95.00</s>
<p class=timer><b>7</b> <b>8</b> <b>9</b> <b>10</b></p>
<button>Add to bag</button><small class=mid>Official New Balance store</small>
