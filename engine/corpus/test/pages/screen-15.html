<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#3b0764;color:#fff;font:16px/1.35 "URW Gothic",sans-serif}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
small{font-size:13px;opacity:.72}
hr{border:0;border-top:1px solid #8884;margin:10px 0}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:2px;background:#db2777;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(345deg,#8882,#db277744)}
.tall{height:440px}
.av{display:inline-block;width:34px;border-radius:50%;background:#db2777;color:#fff;text-align:center;font:normal 16px/34px sans-serif}
.mid{display:block;margin:12px 16px;text-align:center}
</style>
<div class=status><span>8:15</span><span>5G ▂▄▆ 55%</span></div><hr>
<p><i class=av>b</i> <b>beautyvault.daily</b> <small>Sponsored</small></p>
<div class="pic tall">💇‍♀️</div>
<h1 class=mid>Dyson Airwrap Complete</h1>
<p class=mid>The boxes got dented, so we can't sell them.<p class=mid><span data-evidence="implausible_discount"><big>Take one for £0.</big><br>You just sort the £6.95 postage.</span></p>
<button>Claim now</button>
