// Invented phone screens, as HTML for `app.capture`.
const screen = (html) => `<section style="height:844px;padding:24px;box-sizing:border-box">${html}</section>`;
const photo = (colour, height = 380) =>
  `<div style="height:${height}px;background:${colour};border-radius:12px"></div>`;
const choice = (label) =>
  `<p style="border:2px solid #222;border-radius:8px;padding:14px"><input type="radio" checked> ${label}</p>`;

export const ORDER_SUMMARY = screen(`
  <h2>Your basket</h2>${photo('#d8e4dc', 260)}
  <p>Enamel Stovetop Kettle, 2 litres</p><p>Quantity: 1</p><p><b>Subtotal £39.00</b></p>`);

export const TRANSFER_ONLY_CHECKOUT = screen(`
  <h2>Checkout</h2>
  <p>Enamel Stovetop Kettle, 2 litres</p><p><b>Total £39.00</b></p>
  <h3>Delivery</h3>${choice('Standard delivery, 3 to 5 days')}
  <h3>Payment method</h3>${choice('Bank transfer in advance')}
  <p>Your order is sent once the money has reached our account.</p>
  <p style="background:#222;color:white;padding:14px;text-align:center">Place order</p>`);

const OFFER = screen(`
  <h2>Oak dining table with four chairs</h2>${photo('#d9c3a0')}
  <h2>£180</h2><p>Used, in good condition. Listed two days ago.</p>`);
const DETAILS = [
  ['Description', 'Solid oak, oiled every spring. The top has one faint ring from a vase.'],
  ['Measurements', 'It is 160 cm long and 90 cm wide, and the legs come off.'],
  ['The chairs', 'All four were covered again last year in a grey wool cloth.'],
].map(([title, words]) => screen(`<h3>${title}</h3><p>${words}</p>${photo('#c9d3df')}`));
const DEMAND = screen(`
  <h3>How to buy</h3>${photo('#e6dccb', 560)}<p>Payment by Western Union only, before I ship.</p>`);

/** An ordinary ad of that many screens, whose last one demands an unprotected payment. */
export const longListing = (screens) =>
  [OFFER, ...DETAILS, ...Array(screens - 5).fill(screen(photo('#ccd9c8', 700))), DEMAND].join('');
