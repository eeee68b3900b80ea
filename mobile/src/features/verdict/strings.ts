import { defineStrings } from '@/i18n';

export const useVerdictText = defineStrings('verdict', {
  fine: {
    en: 'Looks fine to buy',
    es: 'Parece estar bien',
    de: 'Sieht in Ordnung aus',
    fr: 'Semble correct',
  },
  check_first: { en: 'Check first', es: 'Comprueba antes', de: 'Erst nachprüfen', fr: 'Vérifiez d’abord' },
  dont_buy: { en: "Don't buy here", es: 'No compres aquí', de: 'Hier nicht kaufen', fr: 'N’achetez pas ici' },
  not_enough_data: {
    en: 'Not enough data',
    es: 'Datos insuficientes',
    de: 'Zu wenig Daten',
    fr: 'Données insuffisantes',
  },
  knownRetailer: {
    en: 'Known retailer: {{name}}',
    es: 'Tienda conocida: {{name}}',
    de: 'Bekannter Händler: {{name}}',
    fr: 'Enseigne connue : {{name}}',
  },

  high: { en: 'High risk', es: 'Riesgo alto', de: 'Hohes Risiko', fr: 'Risque élevé' },
  medium: { en: 'Medium risk', es: 'Riesgo medio', de: 'Mittleres Risiko', fr: 'Risque moyen' },
  low: { en: 'Low risk', es: 'Riesgo bajo', de: 'Geringes Risiko', fr: 'Risque faible' },

  unprotected_payment: {
    en: 'Unprotected payment',
    es: 'Pago sin protección',
    de: 'Zahlung ohne Schutz',
    fr: 'Paiement sans protection',
  },
  'why.unprotected_payment': {
    en: 'Money sent this way is rarely recovered if nothing arrives.',
    es: 'El dinero enviado así casi nunca se recupera si no llega nada.',
    de: 'So gezahltes Geld bekommst du kaum zurück, wenn nichts ankommt.',
    fr: 'L’argent envoyé ainsi est rarement récupéré si rien n’arrive.',
  },
  'do.unprotected_payment': {
    en: "Pay only by card or through the platform's own checkout.",
    es: 'Paga solo con tarjeta o en la propia plataforma.',
    de: 'Zahle nur mit Karte oder über die Kasse der Plattform.',
    fr: 'Ne payez que par carte ou via le paiement de la plateforme.',
  },

  missing_identity: {
    en: 'Missing business identity',
    es: 'Negocio sin identificar',
    de: 'Fehlende Firmenangaben',
    fr: 'Vendeur non identifié',
  },
  'why.missing_identity': {
    en: "Without a name and address, there's nobody to turn to for a refund.",
    es: 'Sin nombre ni dirección, no hay a quién pedir un reembolso.',
    de: 'Ohne Name und Anschrift gibt es niemanden, von dem du Geld zurückfordern kannst.',
    fr: 'Sans nom ni adresse, personne à qui demander un remboursement.',
  },
  'do.missing_identity': {
    en: 'Find a company name, address and returns policy before you pay.',
    es: 'Busca nombre de empresa, dirección y política de devoluciones antes de pagar.',
    de: 'Suche vor dem Zahlen nach Firma, Anschrift und Rückgaberegeln.',
    fr: 'Cherchez une raison sociale, une adresse et des conditions de retour avant de payer.',
  },

  brand_misspelling: {
    en: 'Misspelt or imitated brand',
    es: 'Marca mal escrita o imitada',
    de: 'Verfälschter Markenname',
    fr: 'Marque déformée ou imitée',
  },
  'why.brand_misspelling': {
    en: 'Fakes and copycat shops bend a brand name to borrow its trust.',
    es: 'Las falsificaciones y tiendas clon alteran una marca para aprovechar su fama.',
    de: 'Fälscher und Nachahmer-Shops wandeln Markennamen ab, um Vertrauen zu erschleichen.',
    fr: 'Contrefaçons et fausses boutiques déforment une marque pour profiter de sa réputation.',
  },
  'do.brand_misspelling': {
    en: "Compare with the brand's own site, typing its address yourself.",
    es: 'Compara con la web de la marca, escribiendo tú su dirección.',
    de: 'Vergleiche mit der Website der Marke und tippe deren Adresse selbst ein.',
    fr: 'Comparez avec le site de la marque, en tapant son adresse vous-même.',
  },

  pressure_tactic: {
    en: 'Pressure tactic',
    es: 'Táctica de presión',
    de: 'Kaufdruck',
    fr: 'Pression à l’achat',
  },
  'why.pressure_tactic': {
    en: 'Timers and stock warnings are there to stop you comparing.',
    es: 'Las cuentas atrás y los avisos de stock buscan que no compares.',
    de: 'Countdowns und Bestandshinweise sollen dich vom Vergleichen abhalten.',
    fr: 'Comptes à rebours et alertes de stock servent à vous empêcher de comparer.',
  },
  'do.pressure_tactic': {
    en: 'Take your time. Reload later and see if the claim has changed.',
    es: 'Tómate tu tiempo. Recarga más tarde y mira si el aviso cambia.',
    de: 'Lass dir Zeit. Lade die Seite später neu und sieh, ob sich etwas ändert.',
    fr: 'Prenez votre temps. Rechargez plus tard pour voir si le message a changé.',
  },

  implausible_discount: {
    en: 'Implausible discount',
    es: 'Descuento poco creíble',
    de: 'Unglaubwürdiger Rabatt',
    fr: 'Remise peu crédible',
  },
  'why.implausible_discount': {
    en: 'A price this low often means a fake, an invented old price or no parcel.',
    es: 'Un precio así suele indicar una falsificación, un precio anterior inventado o que no llegará nada.',
    de: 'So ein Preis bedeutet oft eine Fälschung, einen erfundenen Altpreis oder gar kein Paket.',
    fr: 'Un tel prix cache souvent une contrefaçon, un ancien prix inventé ou aucun colis.',
  },
  'do.implausible_discount': {
    en: 'Look up what shops you know charge for it.',
    es: 'Mira cuánto cuesta en tiendas que conozcas.',
    de: 'Sieh nach, was es in Shops kostet, die du kennst.',
    fr: 'Regardez son prix dans des boutiques que vous connaissez.',
  },

  templated_reviews: {
    en: 'Templated reviews',
    es: 'Reseñas de plantilla',
    de: 'Schablonen-Bewertungen',
    fr: 'Avis stéréotypés',
  },
  'why.templated_reviews': {
    en: "Real buyers don't all write the same thing.",
    es: 'Los compradores reales no escriben todos lo mismo.',
    de: 'Echte Käufer schreiben nicht alle dasselbe.',
    fr: 'De vrais acheteurs n’écrivent pas tous la même chose.',
  },
  'do.templated_reviews': {
    en: "Look for reviews on a site that the seller doesn't control.",
    es: 'Busca reseñas en un sitio que el vendedor no controle.',
    de: 'Suche Bewertungen auf einer Seite, die nicht dem Verkäufer gehört.',
    fr: 'Cherchez des avis sur un site que le vendeur ne contrôle pas.',
  },

  random_seller_name: {
    en: 'Random seller name',
    es: 'Nombre de vendedor al azar',
    de: 'Zufälliger Verkäufername',
    fr: 'Nom de vendeur aléatoire',
  },
  'why.random_seller_name': {
    en: 'Throwaway names belong to sellers who can vanish and start again.',
    es: 'Los nombres desechables son de vendedores que pueden desaparecer y volver a empezar.',
    de: 'Wegwerfnamen gehören zu Verkäufern, die verschwinden und neu anfangen können.',
    fr: 'Les noms jetables sont ceux de vendeurs qui peuvent disparaître et recommencer.',
  },
  'do.random_seller_name': {
    en: 'See how long the seller has traded, and who handles returns.',
    es: 'Mira cuánto lleva vendiendo y quién gestiona las devoluciones.',
    de: 'Sieh nach, wie lange es den Verkäufer gibt und wer Rückgaben abwickelt.',
    fr: 'Regardez depuis quand il vend et qui gère les retours.',
  },
});
