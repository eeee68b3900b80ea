<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Maple dresser - furniture - by owner</title>
<section class=body>
<h1>Maple six-drawer dresser - $120 (Monona)</h1>
<button>reply</button>
<section id=postingbody>Was $900 when my folks bought it. Water ring on top, drawers slide fine.<br>Bring a friend, it's upstairs. Once it's on your truck you can Venmo or Zelle me, or cash is good.</section><ul><li>do NOT contact me with unsolicited services</ul><aside>Avoid scams, deal locally. Beware of wiring money, gift cards and shipping.</aside></section>
