<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#1e293b;color:#fff;font:16px/1.35 "Roboto",sans-serif}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(1deg,#8882,#47556944)}
.card{margin:10px 16px;padding:12px;border:1px solid #8885;border-radius:6px}
.card p{margin:8px 0}
.sp{display:flex;justify-content:space-between;align-items:center}
.mid{display:block;margin:12px 16px;text-align:center}
</style>
<div class=status><span>18:31</span><span>4G ▂▄▆ 79%</span></div>
<h1 class=mid>Aberdeen</h1>
<div class=pic>🌧️</div>
<p class=mid><big>6°</big><br>Rain easing by 15:00<div class=card>
<p class=sp><span>Thursday</span><span>80%</span><span>7°</span>
<p class=sp><span>Friday</span><span>30%</span><span>5°</span>
<p class=sp><span>Saturday</span><span>10%</span><span>3°</span></div>
<div class=card>Sunset 15:44<br>Wind 24 mph from the east</div>
