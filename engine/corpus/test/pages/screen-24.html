<!doctype html>
<html lang="de">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#202020;font:15px/1.35 "Roboto",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
p{margin:9px 16px}
small{font-size:13px;opacity:.72}
hr{border:0;border-top:1px solid #8884;margin:10px 0}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.sp{display:flex;justify-content:space-between;align-items:center}
.me{width:fit-content;max-width:260px;margin-left:auto;padding:9px 13px;border-radius:17px;background:#5a8f12;color:#fff}
.you{width:fit-content;max-width:270px;padding:9px 13px;border-radius:17px;background:#8883}
.input{position:absolute;inset:auto 14px 28px;padding:11px 16px;border-radius:22px;background:#8882;color:#888}
</style>
<div class=status><span>8:48</span><span>5G ▂▄▆ 92%</span></div>
<header>← Kinderwagen Bugaboo Fox</header>
<p class=sp><small>Gebraucht · Nur Abholung</small><b>220 € VB</b></p><hr>
<p class=me>Hallo, kann ich per PayPal Freunde anzahlen?<p class=you>Bitte nichts vorab schicken. Schau ihn dir in Ruhe an und zahl dann einfach hier bei uns.<p class=me>Gern. Passt morgen um 17:30?<p class=you>Ja, passt. Die Regenhaube gibt es dazu.</p>
<div class=input>Nachricht schreiben</div>
