<!doctype html>
<html lang="it">
<meta charset="utf-8">
<title>Fujifilm X-T4 - Subito</title>
<div>
<h1>Fujifilm X-T4 solo corpo</h1>
<p>690 €</p>
<h2>Descrizione</h2>
<p>Ottomila scatti, tenuta benissimo. Sto a Lampedusa quindi niente scambio a mano. Appena vedo la ricarica sulla mia Postepay vado in posta e ti giro la ricevuta.</p>
<div>Salvo · Privato</div>
<button>Contatta</button></div>
