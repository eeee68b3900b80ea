<!doctype html>
<html lang="es">
<meta charset="utf-8">
<title>Acceso denegado</title>
<h1>Acceso denegado</h1>
<p>No tienes permiso para ver esta dirección en este servidor.</p>
<p>Referencia 18.4f2b1002.1799214</p>
