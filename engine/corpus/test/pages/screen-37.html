<!doctype html>
<html lang="pt">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#efeae2;color:#111b21;font:16px/1.35 "Roboto",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
p{margin:9px 16px}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.av{display:inline-block;width:34px;border-radius:50%;background:#128c5e;color:#fff;text-align:center;font:normal 16px/34px sans-serif}
.me{width:fit-content;max-width:260px;margin-left:auto;padding:9px 13px;border-radius:17px;background:#128c5e;color:#fff}
.you{width:fit-content;max-width:270px;padding:9px 13px;border-radius:17px;background:#8883}
.input{position:absolute;inset:auto 14px 28px;padding:11px 16px;border-radius:22px;background:#8882;color:#888}
</style>
<div class=status><span>13:29</span><span>LTE ▂▄▆ 21%</span></div>
<header>← <i class=av>W</i> Wesley da moto</header>
<p class=me>Boa tarde, a Biz 2021 ainda tá por R$ 9.500?<p class=you>Tá sim, chefe<p class=me>Consigo ver hoje?<p class=you>Hoje ela tá no sítio do meu cunhado. <span data-evidence="unprotected_payment">Manda 500 no Pix pra garantir que amanhã eu trago pra você ver</span>
<p class=you>A chave é esse número mesmo 👍</p>
<div class=input>Mensagem</div>
