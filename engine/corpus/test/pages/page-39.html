<!doctype html>
<html lang="de">
<meta charset="utf-8">
<title>Datenschutzeinstellungen</title>
<div role=dialog>
<h1>Bevor es weitergeht</h1>
<p>Wir und 112 Partner verwenden Cookies, um Inhalte zu personalisieren und Zugriffe zu messen. Deine Einwilligung kannst du jederzeit widerrufen.</p>
<button>Alle akzeptieren</button>
<button>Einstellungen</button><a href=/i>Impressum</a></div>
