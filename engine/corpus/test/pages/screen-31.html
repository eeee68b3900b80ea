<!doctype html>
<html lang="fr">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff1f2;color:#3f1d24;font:16px/1.35 "P052",serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h1{font-size:21px;margin:12px 16px 6px}
p{margin:9px 16px}
big{font-size:26px;font-weight:700}
s{opacity:.6}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:8px;background:#be123c;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.pic{display:grid;place-items:center;height:290px;font-size:130px;background:linear-gradient(17deg,#8882,#be123c44)}
.timer b{display:inline-block;margin:0 4px;padding:7px 10px;border-radius:5px;background:#be123c;color:#fff;font-size:20px}
</style>
<div class=status><span>13:47</span><span>LTE ▂▄▆ 23%</span></div>
<header>☰ &nbsp;Belle Boucle</header>
<div class=pic>🎀</div>
<h1>Boucleur sans chaleur en satin</h1>
<p><big>19,90 €</big> <s>27,90 €</s></p>
<div data-evidence="pressure_tactic">
<p>Retour au prix normal dans<p class=timer><b>01</b> h <b>54</b> min <b>07</b> s</p></div>
<button>Ajouter au panier</button>
