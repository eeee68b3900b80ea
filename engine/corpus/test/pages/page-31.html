<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>TrailKit</title><meta name=description content="Outdoor gear for every season.">
<body>
<div id=app></div><noscript>This site needs JavaScript.</noscript><script>window.state={price:49,name:"Dry bag"}</script>
