<!doctype html>
<html lang="nl">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#2d3c4d;font:15px/1.35 "Roboto",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
p{margin:9px 16px}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.card{margin:10px 16px;padding:12px;border:1px solid #8885;border-radius:20px}
.card p{margin:8px 0}
.row{display:flex;gap:12px;align-items:center}
.th{padding:8px;font:normal 36px sans-serif;background:#8882;border-radius:6px}
.me{width:fit-content;max-width:260px;margin-left:auto;padding:9px 13px;border-radius:17px;background:#116db4;color:#fff}
.you{width:fit-content;max-width:270px;padding:9px 13px;border-radius:17px;background:#8883}
.input{position:absolute;inset:auto 14px 28px;padding:11px 16px;border-radius:22px;background:#8882;color:#888}
</style>
<div class=status><span>18:28</span><span>4G ▂▄▆ 32%</span></div>
<header>← &nbsp;Annemiek</header>
<div class="card row"><i class=th>🪑</i>
<div>4 eetkamerstoelen, gebruikt<br><b>€ 80,00</b></div></div>
<p class=me>Zal ik het alvast overmaken?<p class=you>Hoeft niet hoor. Kom eerst maar kijken, als ze in je auto staan stuur ik wel een Tikkie.<p class=me>Top, dan ben ik er zaterdag om 11:00</p>
<div class=input>Typ een bericht</div>
