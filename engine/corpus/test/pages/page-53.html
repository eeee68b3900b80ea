<!doctype html>
<html lang="pt">
<meta charset="utf-8">
<title>Saldão Eletro</title>
<div>O saldão fecha em 00:14:51</div>
<h1>Geladeira Brastemp Frost Free 463 L, nova</h1>
<p>De R$ 4.799,00 por R$ 799,00</p>
<p>Neste lote o pagamento é só por Pix, na chave CPF do nosso gerente.</p>
<button>Garantir a minha</button>
<footer>Saldão Eletro <a href=/c>Fale conosco</a> <a href=/t>Trocas</a></footer>
