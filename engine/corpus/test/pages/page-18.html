<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Kayla on Instagram</title><meta property="og:description" content="2 floor seats for Saturday, can't go anymore, $180 each. Cash App me first and I'll move them to your account right after.">
<body>
<div id=root></div><script>window.boot=1</script>
