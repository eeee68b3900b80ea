<!doctype html>
<html lang="pt">
<meta charset="utf-8">
<title>Berço de madeira • OLX</title>
<div><h4>Berço de madeira com colchão</h4><h3>45 €</h3>
<div>Particular · Estado: usado</div>
<div>A minha filha já passou para a cama. Entrego em mão em Aveiro; vê primeiro e paga na hora, em dinheiro ou MB Way.</div>
<button>Enviar mensagem</button></div>
<div><b>Dicas de segurança</b> Nunca pagues adiantado a quem não conheces.</div>
