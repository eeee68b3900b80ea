<!doctype html>
<html lang="pt">
<meta charset="utf-8">
<title>Organizador de gavetas</title>
<header>Loja Wqpzkrt</header>
<section>
<h1>Kit 6 organizadores de gaveta</h1>
<p>R$ 49,90</p>
<button>Adicionar ao carrinho</button>
<p>Tecido lavável, três tamanhos.</section>
<footer>
<p>Nome da sua empresa · CNPJ 00.000.000/0000-00 · Seu endereço aqui</p><a href=/p>Privacidade</a></footer>
