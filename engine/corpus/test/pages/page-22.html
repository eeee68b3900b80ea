<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Linen Sofa</title><nav><a href=/f>Furniture</a> <a href=/o>Outdoor</a> <a href=/l>Lighting</a></nav>
<div>
<h1>Arden 84" Linen Sofa</h1>
<div>$429.99 <s>$599.99</s></div>
<div>Free delivery in 5 to 8 days. Kiln-dried frame, reversible cushions.</div>
<button>Add to Cart</button></div>
<footer><a href=/a>About us</a> <a href=/r>Return policy</a> <a href=/h>Help and contact</a></footer>
