<!doctype html>
<html lang="pt">
<meta charset="utf-8">
<style>
body{position:relative;width:390px;height:844px;margin:0;overflow:hidden;background:#fff;color:#222;font:15px/1.35 "Roboto",sans-serif}
header{padding:12px 16px;font-size:18px;font-weight:700;border-bottom:1px solid #8884}
h2{font-size:17px;margin:14px 16px 6px}
small{font-size:13px;opacity:.72}
button{display:block;width:358px;margin:12px 16px;padding:13px;border:0;border-radius:8px;background:#6d28d9;color:#fff;font:inherit;font-weight:700}
.status{display:flex;justify-content:space-between;padding:14px 24px 10px;font:600 14px Roboto,sans-serif}
.url{margin:2px 14px 6px;padding:8px;border-radius:12px;background:#8883;text-align:center;font:15px Roboto,sans-serif}
.card{margin:10px 16px;padding:12px;border:1px solid #8885;border-radius:8px}
.row{display:flex;gap:12px;align-items:center}
.th{padding:8px;font:normal 36px sans-serif;background:#8882;border-radius:6px}
.mid{display:block;margin:12px 16px;text-align:center}
</style>
<div class=status><span>8:12</span><span>5G ▂▄▆ 88%</span></div>
<div class=url>🔒 petfeliz.example/pagamento</div>
<header>Pet Feliz</header>
<div class="card row"><i class=th>🐕</i>
<div>Ração cães adultos 15 kg<br><b>R$ 189,90</b></div></div>
<h2>Forma de pagamento</h2>
<div class=card>◉ <b>Pix</b> · 5% de desconto<br>R$ 180,40, aprovação imediata</div>
<div class=card>○ <b>Cartão de crédito</b><br>até 3x de R$ 63,30</div>
<div class=card>○ <b>Boleto</b></div>
<button>Finalizar compra</button><small class=mid>Pet Feliz Ltda · CNPJ 31.552.087/0001-40</small>
