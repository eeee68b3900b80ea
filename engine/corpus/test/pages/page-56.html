<!doctype html>
<html lang="it">
<meta charset="utf-8">
<title>Trapano Bosch GSB 18V</title>
<header>Ferramenta Bertoldi, rivenditore autorizzato Bosch</header>
<main>
<h1>Trapano Bosch GSB 18V-55 con due batterie</h1>
<p><del>219,00 €</del> 179,00 €<p>Promozione valida fino al 31 gennaio. Ricarica all'80% in 35 minuti.</p>
<button>Aggiungi al carrello</button>
<p>Carta, PayPal, contrassegno o bonifico anticipato.</main>
<footer>Bertoldi snc, Via Brennero 54, 38122 Trento · P. IVA 01844720225 · <a href=/r>Resi</a></footer>
