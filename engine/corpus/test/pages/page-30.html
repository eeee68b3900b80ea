<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>etsy.com</title>
<div>
<h1>One quick check</h1>
<p>Something about your browser made us pause. Slide the piece into place to carry on.</p><small>ID: 7c1e-40ab-92f3</small></div>
