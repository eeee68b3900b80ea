<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Claim yours</title><center>
<h1>Apple AirPods Pro 3</h1>
<p>We over-ordered, so this pair costs you nothing. All we ask is $9.87 for the courier.</p><a href=/go>Send me mine</a>
<h2>Happy customers</h2>
<p>I was skeptical but it really arrived! Thank you RewardHarbor! – Linda<p>I was skeptical but it really came! Thank you RewardHarbor! – Mark<p>I was skeptical but it really works! Thank you RewardHarbor! – Joyce</p><small><a href=/t>Terms</a> <a href=/c>Contact</a> RewardHarbor</small></center>
