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
  tikkie, betaalverzoek\\p{L}*, mb ?way, postepay, twint, wero, lydia, paylib, satispay, revolut, nequi, daviplata, m-?pesa, gcash
  western union, money ?gram, ria money, mandat, money order, moneypak, vaglia, oxxo, giro postal
  bitcoin, btc, ethereum, usdt, tether, [ck]r[iy]pto\\p{L}*
  (?:gift|steam|itunes|apple|google play|prepaid|vanilla) ?cards?, google play, binance, remitly, sinpe, yape, spei, vouchers?, paysafe\\p{L}*, neosurf, transcash, pcs, coupons?
  gutschein\\p{L}*, \\p{L}*(?:geschenk|guthaben)karte, cartes? cadeau, tarjetas? (?:de )?regalo, cart(?:ão|ões)[ -]presente
  buon[oi] regalo, ricarica, cadeau(?:kaart|bon)\\p{L}*, tegoedbon\\p{L}*
  friends? ?(?:and|&|/|n) ?family, family ?(?:and|&|/) ?friends, (?:pp ?)?f ?[&n/] ?f, pp ?ff, t/t, freunde, entre (?:proches|amis), amig[oa]s?, amic[io], vrienden
  (?:bank|wire|telegraphic) transfer, wire, bacs, iban, sepa, vorkasse, \\p{L}*[üu]e?berweis\\p{L}*, virement, transfer[eê]ncia
  bonifico, overschrijving, over(?:maken|boeking), vooruitbetaling
`);

const PROTECTED = anyOf(`
  visa, master ?card, amex, american express, maestro, paypal, klarna, afterpay, affirm, apple pay, google pay, shop pay, ideal
  bancontact, boleto, (?:credit|debit) cards?, by card, kreditkarte, rechnung, nachnahme, carte (?:bancaire|bleue), tarjeta, cartão
  carta di credito, contrassegno, creditcard, cash, bar(?:zahlung)?, esp[èe]ces, efectivo, dinheiro, contanti, contant
`);

/** Words of paying, and of what a method is described by when it is not named. */
const MONEY = anyOf(`
  prepa\\p{L}+, pay\\p{L}*, paid, money, funds, deposit\\p{L}*, amount, sum, balance, up ?front, checkout, codes?, cards?, account, wallet, coins?
  \\p{L}*zahl\\p{L}*, geld, betrag, summe, kaution, \\p{L}*konto, \\p{L}*karten?
  pai[ey]\\p{L}*, r[èé]gl\\p{L}+, argent, acompte, arrhes, somme, montant, compte, cartes?
  pag\\p{L}+, dinero, plata, se[ñn]al?, anticip\\p{L}+, adelant\\p{L}+, importe, ingres\\p{L}+, cuenta, c[óo]digos?, tarjetas?
  dinheiro, sinal, valor, conta, chave, soldi, a?ccont[oi], conto, caparra, importo, codic[ei]
  \\p{L}*beta[al]\\p{L}*, bedrag, borg, rekening, stort\\p{L}*, \\p{L}*kaart\\p{L}*, transf\\p{L}+
`);

function firstMatch(pattern: RegExp, text: string): Span | undefined {
  const match = pattern.exec(text);
  return match ? { start: match.index, end: match.index + match[0].length } : undefined;
}

/** Where a text first names an unprotected method. Whether it asks for it or refuses it is for the classifier. */
export const findUnprotectedMethod = (text: string): Span | undefined => firstMatch(UNPROTECTED, text);

export const namesPaymentMethod = (text: string): boolean => UNPROTECTED.test(text) || PROTECTED.test(text);

export const speaksOfMoney = (text: string): boolean => MONEY.test(text) || namesPaymentMethod(text);
