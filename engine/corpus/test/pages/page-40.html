<!doctype html>
<html lang="fr">
<meta charset="utf-8">
<title>Vélo Gitane - leboncoin</title>
<div>
<h1>Vélo de ville Gitane, taille M</h1>
<p>95 €</p>
<h2>Description</h2>
<p>Acheté 450 € en 2018, pneus changés cet été. À essayer sur place à Angers, vous réglez ensuite en espèces ou par virement instantané. Les amateurs de coupons PCS peuvent s'abstenir.</p>
<div>jp_moreau49 · Particulier</div>
<button>Contacter</button></div>
