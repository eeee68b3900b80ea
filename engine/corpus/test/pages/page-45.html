<!doctype html>
<html lang="fr">
<meta charset="utf-8">
<title>Tarte aux poireaux</title>
<article>
<h1>La tarte aux poireaux du dimanche</h1>
<p>Publié par Odile le 3 janvier<p>Pour 6 personnes, 20 minutes de préparation.<p>Émincez trois poireaux et laissez-les fondre dans le beurre. Battez deux œufs avec la crème, versez sur la pâte et enfournez 35 minutes.<p>Elle est encore meilleure le lendemain, avec une salade de mâche.</article>
