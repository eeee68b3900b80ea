<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#0b141a;color:#e9edef;font:16px/1.35 "Roboto",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
p{margin:9px 16px}
small{font-size:13px;opacity:.72}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.av{display:inline-block;width:34px;border-radius:50%;background:#005c4b;color:#fff;text-align:center;font:normal 16px/34px sans-serif}
.mid{display:block;margin:12px 16px;text-align:center}
.me{width:fit-content;max-width:260px;margin-left:auto;padding:9px 13px;border-radius:17px;background:#005c4b;color:#fff}
.you{width:fit-content;max-width:270px;padding:9px 13px;border-radius:17px;background:#8883}
.input{position:absolute;inset:auto 14px 28px;padding:11px 16px;border-radius:22px;background:#8882;color:#888}
</style>
<div class=status><span>18:07</span><span>4G ▂▄▆ 83%</span></div>
<header>← <i class=av>D</i> Diane (sofa)</header><small class=mid>Yesterday</small>
<p class=me>Is the corner sofa still £300? <small>18:02</small>
<p class=you>Yes dear and my nephew can bring it Friday <small>18:10</small>
<p class=me>Great, cash when he gets here? <small>18:11</small>
<p class=you>He can't carry money for work. <span data-evidence="unprotected_payment">Pop into Tesco for £300 of Apple vouchers and photograph the backs for me</span>, then I'll book him <small>18:15</small></p>
<div class=input>Message</div>
