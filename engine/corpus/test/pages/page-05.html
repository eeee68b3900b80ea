<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Trezor Safe 5 | ColdVault</title>
<div>
<div><b>ColdVault</b> · authorised reseller</div>
<div>
<div class=t>Trezor Safe 5 hardware wallet</div>
<div>$169.00</div>
<div>Send Bitcoin, Ethereum and USDT only after confirming on the device's own screen.</div>
<div>In stock. Order within 1 hr 52 min and it ships today.</div>
<div class=btn>Add to cart</div>
<div>We take Visa, Mastercard, PayPal and Bitcoin.</div></div>
<div>
<div>ColdVault LLC, 920 Pearl St, Boulder, CO 80302</div><a href=/refunds>Refund policy</a> <a href=/contact>Contact us</a></div></div>
