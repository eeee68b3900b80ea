<!doctype html>
<html lang="pt">
<meta charset="utf-8">
<title>Cafeteira italiana</title>
<div>Casa do Bule</div>
<div>
<h1>Cafeteira italiana inox 6 xícaras</h1>
<div><s>R$ 189,90</s> R$ 149,90</div>
<div><b>R$ 134,91 no Pix</b> (10% de desconto)</div>
<div>ou 6x de R$ 24,98 sem juros no cartão</div>
<button>Comprar</button>
<div>Frete grátis acima de R$ 199</div></div>
<div>Casa do Bule Ltda · CNPJ 19.604.228/0001-07 · Rua Sapucaí 310, Belo Horizonte <a href=/t>Trocas e devoluções</a></div>
