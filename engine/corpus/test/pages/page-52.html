<!doctype html>
<html lang="pt">
<meta charset="utf-8">
<title>Mochila 35 L | Mercado Livre</title>
<main><span>Novo | +5mil vendidos</span>
<h1>Mochila impermeável para notebook 35 L</h1>
<div>R$ 89,90 <s>R$ 129,90</s> 30% OFF</div>
<div>Chegará amanhã comprando dentro das próximas 3 h 12 min</div>
<div>Últimas 3 disponíveis!</div>
<button>Comprar agora</button>
<div>Vendido por JRM BOLSAS</div>
<h2>Meios de pagamento</h2>
<div>Cartões de crédito, Pix, boleto</div></main>
