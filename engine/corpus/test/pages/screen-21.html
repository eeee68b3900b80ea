<!doctype html>
<html lang="en">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#111;font:16px/1.35 "Nimbus Sans",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
p{margin:9px 16px}
small{font-size:13px;opacity:.72}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.av{display:inline-block;width:34px;border-radius:50%;background:#34a853;color:#fff;text-align:center;font:normal 16px/34px sans-serif}
.mid{display:block;margin:12px 16px;text-align:center}
.me{width:fit-content;max-width:260px;margin-left:auto;padding:9px 13px;border-radius:17px;background:#34a853;color:#fff}
.you{width:fit-content;max-width:270px;padding:9px 13px;border-radius:17px;background:#8883}
.input{position:absolute;inset:auto 14px 28px;padding:11px 16px;border-radius:22px;background:#8882;color:#888}
</style>
<div class=status><span>8:57</span><span>5G ▂▄▆ 53%</span></div>
<header>‹ &nbsp;<i class=av>K</i> Kenji (keyboard swap)</header>
<p class=you>Keychron Q1, lightly used, $110 shipped<p class=me>I'll take it. Can you invoice me?<p class=you>Sure, goods and services is fine if you want it. <span data-evidence="unprotected_payment">I'd prefer friends and family though, and I'd make it $100</span>
<p class=me>Let me think about it</p><small class=mid>Delivered</small>
<div class=input>Text Message</div>
