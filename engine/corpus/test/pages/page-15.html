<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>14ft Lund with trailer</title>
<div>
<div>Boats &amp; Trailers classifieds</div>
<div>
<h1>2016 Lund 14ft with 25hp Mercury and trailer</h1>
<div>$3,900</div>
<div>It was my dad's and I can't look at it any more. I'm posted overseas, so it is already sitting with a haulage firm. Once your wire lands they release it to your driveway, and you have five days to change your mind.</div><a href=/m>Email the owner</a></div></div>
<div><a href=/about>About</a> <a href=/terms>Terms</a></div>
