<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>All – Marlowe Lane</title>
<header>Marlowe Lane</header>
<h1>All clothing</h1>
<div><a href=/1>Ribbed cardigan</a> <s>£80</s> £28</div>
<div><a href=/2>Wrap dress</a> <s>£95</s> £33</div>
<div><a href=/3>Cord trousers</a> <s>£70</s> £26</div>
<div><a href=/4>Quilted gilet</a> <s>£88</s> £30</div>
<div><a href=/5>Pleated skirt</a> <s>£64</s> £23</div>
<div><a href=/6>Wool-mix coat</a> <s>£160</s> £54</div>
<footer>Marlowe Lane Ltd, 31 Sheep St, Cirencester GL7 1QW <a href=/r>Returns</a> <a href=/c>Contact us</a></footer>
