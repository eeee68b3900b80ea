import { englishSummaries, writeSummary, type Language, type SummaryWording } from '@contract';
import type { Check } from '@/api';

const es: SummaryWording = {
  findings: {
    no_flags: () => 'no encontramos señales de alerta en lo que pudimos leer',
    minor_flags: () => 'solo encontramos detalles menores en lo que pudimos leer',
    payment_demanded: () => 'el vendedor pide un pago sin protección al comprador',
    payment_pushed: () => 'el vendedor insiste en un pago sin protección al comprador',
    identity_missing: () => 'la tienda no dice quién está detrás',
    brand_in_address: ({ name }) => `la dirección web imita a ${name ?? 'una marca conocida'}`,
    brand_misspelt: ({ name }) => `el nombre ${name ?? 'de una marca conocida'} está mal escrito`,
    pressure: () => 'el anuncio te mete prisa para comprar',
    deep_discount: ({ percent }) =>
      `cuesta creer ${percent ? `un descuento del ${percent} %` : 'el descuento'}`,
    price_too_low: () => 'el precio está muy por debajo de lo normal',
    reviews_templated: () => 'las reseñas parecen escritas con una plantilla',
    seller_name: ({ name }) => `el nombre del vendedor${name ? `, ${name},` : ''} parece letras al azar`,
    checkout_unprotected: () => 'al pagar solo se ofrecen métodos sin protección al comprador',
    goods_unseen: () => 'el vendedor dice que no puedes verlo antes de cerrar el trato',
    off_platform: () => 'el vendedor quiere tratar fuera del sitio y de su protección',
    transport_fee: () => 'se ofrece a cambio solo del transporte, un engaño habitual',
    template_leftovers: () => 'la tienda muestra texto de plantilla en lugar de sus datos',
    chat_orders_only: () => 'la tienda solo acepta pedidos por mensaje y no dice quién está detrás',
    address_as_name: () => 'la tienda no da más nombre que su dirección web',
    no_impressum: () => 'la tienda vende en alemán sin el Impressum que exige la ley',
    name_mismatch: () => 'el nombre de la tienda no tiene que ver con su dirección web',
    poses_as_brand: ({ name }) =>
      `la página se hace pasar por ${name ?? 'una marca'}, sin ninguna empresa detrás`,
    replica: () => 'el anuncio admite que los artículos son copias',
    countdown: () => 'una cuenta atrás te mete prisa para comprar',
    storewide_discounts: () => 'cuesta creer tantos descuentos tan grandes a la vez',
    giveaway: () => 'se ofrece algo valioso a desconocidos por poco o nada',
    recurring_charge: () => 'un pequeño primer pago inicia un cobro periódico mucho mayor',
    price_unread: () => 'no pudimos leer el precio, así que envía una captura en la que se vea',
    partly_read: () => 'había más de lo que pudimos leer, así que envía una captura de la parte que importa',
    no_text: () => 'no pudimos leer casi nada, así que envía una captura con el artículo y su precio',
    no_offer: () => 'no vimos nada a la venta, así que envía la página con el artículo y su precio',
    unsupported_language: () =>
      'no podemos valorar este idioma, así que envía el anuncio en inglés, alemán, francés, español, portugués, italiano o neerlandés',
    unclear_image: () => 'el texto no se lee con claridad, así que envía una captura más nítida o el enlace',
    preview_only: () => 'solo pudimos leer la vista previa del enlace, así que envía una captura del anuncio',
    evidence_missing: () =>
      'no pudimos respaldar nuestra sospecha, así que envía una captura de toda la oferta',
  },
  aboutItem: (item, finding) => `«${item}»: ${finding}`,
  more: (count) => `, y hay ${count} ${count === 1 ? 'señal' : 'señales'} de alerta más`,
};

const de: SummaryWording = {
  findings: {
    no_flags: () => 'in dem, was wir lesen konnten, fanden wir keine Warnzeichen',
    minor_flags: () => 'in dem, was wir lesen konnten, fanden wir nur Kleinigkeiten',
    payment_demanded: () => 'der Verkäufer verlangt eine Zahlung ohne Käuferschutz',
    payment_pushed: () => 'der Verkäufer drängt zu einer Zahlung ohne Käuferschutz',
    identity_missing: () => 'der Shop sagt nicht, wer ihn betreibt',
    brand_in_address: ({ name }) => `die Webadresse ahmt ${name ?? 'eine bekannte Marke'} nach`,
    brand_misspelt: ({ name }) =>
      `${name ? `der Name ${name}` : 'eine bekannte Marke'} ist falsch geschrieben`,
    pressure: () => 'das Angebot drängt zum schnellen Kauf',
    deep_discount: ({ percent }) =>
      `${percent ? `ein Rabatt von ${percent} %` : 'der Rabatt'} ist kaum zu glauben`,
    price_too_low: () => 'der Preis liegt weit unter dem üblichen',
    reviews_templated: () => 'die Bewertungen wirken wie nach einer Vorlage geschrieben',
    seller_name: ({ name }) =>
      `der Verkäufername${name ? ` ${name}` : ''} sieht nach zufälligen Buchstaben aus`,
    checkout_unprotected: () => 'an der Kasse gibt es nur Zahlungsarten ohne Käuferschutz',
    goods_unseen: () => 'laut Anbieter kannst du es vor dem Abschluss nicht sehen',
    off_platform: () => 'der Verkäufer will das Geschäft ohne die Plattform und ihren Schutz abwickeln',
    transport_fee: () => 'es soll nur den Transport kosten, eine verbreitete Masche',
    template_leftovers: () => 'der Shop zeigt Platzhalter einer Vorlage statt seiner Angaben',
    chat_orders_only: () => 'der Shop nimmt Bestellungen nur per Nachricht an und nennt keinen Betreiber',
    address_as_name: () => 'der Shop nennt keinen Namen außer seiner Webadresse',
    no_impressum: () => 'der Shop verkauft auf Deutsch ohne das vorgeschriebene Impressum',
    name_mismatch: () => 'der Name des Shops hat nichts mit seiner Webadresse zu tun',
    poses_as_brand: ({ name }) => `die Seite gibt sich als ${name ?? 'eine Marke'} aus, ohne Firma dahinter`,
    replica: () => 'das Angebot gibt zu, dass die Ware nachgemacht ist',
    countdown: () => 'ein Countdown drängt zum schnellen Kauf',
    storewide_discounts: () => 'so viele hohe Rabatte auf einmal sind kaum zu glauben',
    giveaway: () => 'etwas Wertvolles wird Fremden für wenig oder nichts angeboten',
    recurring_charge: () => 'eine kleine erste Zahlung startet eine viel höhere laufende Abbuchung',
    price_unread: () => 'wir konnten den Preis nicht lesen, schick daher einen Screenshot, der ihn zeigt',
    partly_read: () =>
      'es war mehr, als wir lesen konnten, schick daher einen Screenshot des wichtigen Teils',
    no_text: () => 'wir konnten fast nichts lesen, schick daher einen Screenshot mit Artikel und Preis',
    no_offer: () => 'wir fanden hier nichts zu kaufen, schick daher die Seite mit Artikel und Preis',
    unsupported_language: () =>
      'diese Sprache können wir nicht beurteilen, schick das Angebot daher auf Englisch, Deutsch, Französisch, Spanisch, Portugiesisch, Italienisch oder Niederländisch',
    unclear_image: () => 'der Text ist zu undeutlich, schick daher einen schärferen Screenshot oder den Link',
    preview_only: () => 'nur die Link-Vorschau war lesbar, schick daher einen Screenshot des Angebots',
    evidence_missing: () =>
      'wir konnten unseren Verdacht nicht belegen, schick daher einen Screenshot des ganzen Angebots',
  },
  aboutItem: (item, finding) => `„${item}“: ${finding.charAt(0).toUpperCase()}${finding.slice(1)}`,
  more: (count) => `, dazu ${count === 1 ? 'kommt 1 weiteres' : `kommen ${count} weitere`} Warnzeichen`,
};

const fr: SummaryWording = {
  findings: {
    no_flags: () => 'nous n’avons vu aucun signal d’alerte dans ce que nous avons pu lire',
    minor_flags: () => 'nous n’avons vu que des points mineurs dans ce que nous avons pu lire',
    payment_demanded: () => 'le vendeur exige un paiement sans protection de l’acheteur',
    payment_pushed: () => 'le vendeur pousse à un paiement sans protection de l’acheteur',
    identity_missing: () => 'la boutique ne dit pas qui la tient',
    brand_in_address: ({ name }) => `l’adresse web imite ${name ?? 'une marque connue'}`,
    brand_misspelt: ({ name }) => `le nom ${name ?? 'd’une marque connue'} est mal orthographié`,
    pressure: () => 'l’annonce vous presse d’acheter',
    deep_discount: ({ percent }) =>
      `${percent ? `une remise de ${percent} %` : 'la remise'} est difficile à croire`,
    price_too_low: () => 'le prix est très inférieur au prix habituel',
    reviews_templated: () => 'les avis semblent écrits à partir d’un modèle',
    seller_name: ({ name }) =>
      `le nom du vendeur${name ? `, ${name},` : ''} ressemble à des lettres au hasard`,
    checkout_unprotected: () =>
      'seuls des paiements sans protection de l’acheteur sont proposés à la commande',
    goods_unseen: () => 'le vendeur dit que vous ne pouvez rien voir avant de conclure',
    off_platform: () => 'le vendeur veut traiter hors du site et de sa protection',
    transport_fee: () => 'seul le transport serait à payer, une arnaque courante',
    template_leftovers: () => 'la boutique affiche le faux texte d’un modèle à la place de ses coordonnées',
    chat_orders_only: () => 'la boutique ne prend les commandes que par message et ne dit pas qui la tient',
    address_as_name: () => 'la boutique ne donne pas d’autre nom que son adresse web',
    no_impressum: () => 'la boutique vend en allemand sans l’Impressum exigé par la loi',
    name_mismatch: () => 'le nom de la boutique n’a rien à voir avec son adresse web',
    poses_as_brand: ({ name }) =>
      `la page se fait passer pour ${name ?? 'une marque'}, sans entreprise derrière`,
    replica: () => 'l’annonce reconnaît que les articles sont des copies',
    countdown: () => 'un compte à rebours vous presse d’acheter',
    storewide_discounts: () => 'autant de fortes remises à la fois sont difficiles à croire',
    giveaway: () => 'un bien de valeur est proposé à des inconnus pour rien ou presque',
    recurring_charge: () => 'un petit premier paiement déclenche un prélèvement récurrent bien plus élevé',
    price_unread: () => 'nous n’avons pas pu lire le prix, envoyez donc une capture qui le montre',
    partly_read: () => 'nous n’avons pas pu tout lire, envoyez donc une capture de la partie qui compte',
    no_text: () => 'nous n’avons presque rien pu lire, envoyez donc une capture avec l’article et son prix',
    no_offer: () => 'nous n’avons rien vu à vendre, envoyez donc la page avec l’article et son prix',
    unsupported_language: () =>
      'nous ne pouvons pas évaluer cette langue, envoyez donc l’annonce en anglais, allemand, français, espagnol, portugais, italien ou néerlandais',
    unclear_image: () => 'le texte est trop flou, envoyez donc une capture plus nette ou le lien',
    preview_only: () => 'seul l’aperçu du lien était lisible, envoyez donc une capture de l’annonce',
    evidence_missing: () =>
      'nous n’avons pas pu étayer nos soupçons, envoyez donc une capture de toute l’offre',
  },
  aboutItem: (item, finding) => `«\u00a0${item}\u00a0»\u00a0: ${finding}`,
  more: (count) => `, avec ${count} ${count === 1 ? 'autre signal' : 'autres signaux'} d’alerte`,
};

const wordings: Record<Language, SummaryWording> = { en: englishSummaries, es, de, fr };

export const summaryIn = (language: Language, { summary, summaryKey, summaryParams }: Check): string =>
  summaryKey ? writeSummary(summaryKey, summaryParams, wordings[language]) : summary;
