import type { Span } from '../listing.ts';

const anyOf = (patterns: string) =>
  new RegExp(
    `(?<!\\p{L})(?:${patterns
      .trim()
      .split(/\s*\n\s*|, /)
      .join('|')})(?!\\p{L}{3})`,
    'iu',
  );

/** Ways to pay that have no buyer protection when they go to a stranger. */
const UNPROTECTED = anyOf(`
  zelle, cash ?app, venmo, chime, apple cash, e-?transfer, interac, pay ?id, osko, bizum, pix, upi, g-?pay, phonepe, paytm
  tikkie, betaalverzoek, mb ?way, postepay, twint, wero, lydia, paylib, satispay, revolut, nequi, daviplata, m-?pesa, gcash
  western union, money ?gram, ria money, mandat, money order, moneypak, vaglia, oxxo, giro postal
  bitcoin, btc, ethereum, usdt, tether, [ck]r[iy]pto\\p{L}*
  (?:gift|steam|itunes|apple|google play|prepaid|vanilla) ?cards?, vouchers?, paysafe\\p{L}*, neosurf, transcash, pcs, coupons?
  gutschein\\p{L}*, \\p{L}*(?:geschenk|guthaben)karte, cartes? cadeau, tarjetas? (?:de )?regalo, cart(?:ão|ões)[ -]presente
  buon[oi] regalo, ricarica, cadeau(?:kaart|bon)\\p{L}*, tegoedbon\\p{L}*
  friends? ?(?:and|&|/|n) ?family, family ?(?:and|&|/) ?friends, f ?[&n/] ?f, freunde, entre (?:proches|amis), amigos, amici, vrienden
  (?:bank|wire|telegraphic) transfer, wire, bacs, iban, sepa, vorkasse, \\p{L}*[üu]e?berweis\\p{L}*, virement, transfer[eê]ncia
  bonifico, overschrijving, over(?:maken|boeking), vooruitbetaling
`);

const PROTECTED = anyOf(`
  visa, master ?card, amex, american express, maestro, paypal, klarna, afterpay, affirm, apple pay, google pay, shop pay, ideal
  bancontact, boleto, (?:credit|debit) cards?, by card, kreditkarte, rechnung, nachnahme, carte (?:bancaire|bleue), tarjeta, cartão
  carta di credito, contrassegno, creditcard, cash, bar(?:zahlung)?, esp[èe]ces, efectivo, dinheiro, contanti, contant
`);

function firstMatch(pattern: RegExp, text: string): Span | undefined {
  const match = pattern.exec(text);
  return match ? { start: match.index, end: match.index + match[0].length } : undefined;
}

/** Where a text first names an unprotected method. Whether it asks for it or refuses it is for the classifier. */
export const findUnprotectedMethod = (text: string): Span | undefined => firstMatch(UNPROTECTED, text);

export const namesPaymentMethod = (text: string): boolean => UNPROTECTED.test(text) || PROTECTED.test(text);
