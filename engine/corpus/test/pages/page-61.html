<!doctype html>
<html lang="nl">
<meta charset="utf-8">
<title>Mepal broodtrommel | bol</title>
<div>
<h1>Mepal Take a Break lunchbox midi</h1>
<div>4,6/5 (312 reviews)</div>
<div><span>9</span><sup>49</sup></div>
<div>Adviesprijs 12,99</div>
<div>Op voorraad. Voor 23:59 besteld, morgen in huis</div>
<div>Verkoop door bol</div><a role=button>In winkelwagen</a>
<div>Betaal met iDEAL, achteraf of met je bol cadeaukaart</div></div>
<div>
<h2>Anderen bekeken ook</h2>Drinkfles RVS 4,99 <s>24,99</s></div>
