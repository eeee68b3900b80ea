<!doctype html>
<html lang="de">
<meta charset="utf-8">
<title>LOWA Deutschland Offizieller Shop</title>
<div>LOWA® Offizieller Online-Shop</div>
<div>
<div>LOWA Renegade GTX Mid Herren<br><s>210,00 €</s> 109,00 €</div>
<div>LOWA Innox Pro Damen<br><s>170,00 €</s> 92,00 €</div>
<div>LOWA Camino Evo<br><s>280,00 €</s> 145,00 €</div></div>
<div><a href=/d>Datenschutz</a> <a href=/v>Versand</a>
<div>Firmenname: Anschrift: Telefon:</div>
<div>© 2027 SHOP INC.</div></div>
