<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Facebook</title>
<div>
<div>You must log in to continue.</div><form><input placeholder="Email or phone"><input type=password placeholder=Password>
<button>Log In</button></form><a href=/r>Forgot account?</a> <a href=/n>Create new account</a></div>
<div>Messenger · Marketplace · Meta Pay · Privacy Policy</div>
