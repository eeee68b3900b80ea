import { type Markup, setOf } from './tree.ts';

/** What an element's tag, ARIA role, classes and id suggest that it is. */
export type Hint =
  | 'logo'
  | 'header'
  | 'menu'
  /** A choice of country, currency or language. */
  | 'switch'
  | 'related'
  | 'reviews'
  | 'footer'
  | 'overlay'
  | 'description'
  | 'itemName'
  | 'price'
  | 'oldPrice'
  | 'cents'
  | 'timer'
  | 'captcha'
  /** A strip of tabs, what opens a fold, and what it opens. */
  | 'tabs'
  | 'toggle'
  | 'panel';

const BY_TAG_OR_ROLE = new Map<string, Hint>([
  ['header', 'header'],
  ['banner', 'header'],
  ['nav', 'menu'],
  ['navigation', 'menu'],
  ['menu', 'menu'],
  ['menubar', 'menu'],
  ['listbox', 'menu'],
  ['select', 'menu'],
  ['footer', 'footer'],
  ['contentinfo', 'footer'],
  ['dialog', 'overlay'],
  ['alertdialog', 'overlay'],
  ['timer', 'timer'],
  ['sup', 'cents'],
]);

/** Tested against one name, written as lower-case words between dashes. */
const BY_NAME: [Hint, RegExp][] = [
  ['logo', /-(logo|(site|shop|store)-?(name|title)|navbar-brand|branding|wordmark)-/],
  ['header', /-((site|page|main)?header|masthead|hdr|top-?bar|announce(ment)?|promo-?bar)-/],
  ['menu', /-((main|top|sub|side|mega)?(nav|menu)|navbar|navigation|(bread)?crumbs?|facets?|pagination)-/],
  [
    'switch',
    /-(locali[sz]ation|(country|currency|language|lang|locale|region)-?(selector|switch(er)?|picker|list|chooser|dropdown))-/,
  ],
  [
    'related',
    /-(related\w*|recommend(ed|ations?)|recs|reco|(up|cross|x)-?sells?|similar|similarities|sims|recently|also|suggest(ed|ions)|sponsored|adverts?|advertisement|ads|adsbygoogle|complementary|bought-together)-/,
  ],
  ['reviews', /-((customer|product)?reviews?|testimonials?|comments?|commentlist|feedback|jdgm|yotpo|loox)-/],
  ['footer', /-((site|page|main|sub)?footer|foot|ftr|colophon|copyright)-/],
  [
    'overlay',
    /-(cookies?|cookie(bar|banner|notice|consent|law|bot)|consent|gdpr|onetrust|didomi|modal|pop-?up|popover|dialog|drawer|mini-?cart|off-?canvas)-/,
  ],
  [
    'description',
    /-(desc|descri[pzc]\w+|beschreibung|postingbody|(seller|dealer|vendor|owner)s?-(comments?|notes?))-/,
  ],
  ['itemName', /-(product|item|goods|listing|pdp|prod)-?(title|name)-/],
  ['price', /price|-(money|amount|preis|prix|precio|preco|prezzo|prijs)-/],
  [
    'oldPrice',
    /-(strike(d|through|out)?|struck|line-?through|crossed|(old|was|compare(-at)?)-?price|price-?(old|was|compare)|compare-at|was|rrp)-/,
  ],
  ['cents', /-(cents?|fraction|decimals?|dec|pence|penny|centavos)-/],
  ['timer', /-(count-?down|timer|clock)-/],
  ['captcha', /captcha|-turnstile-/],
  ['tabs', /-(tabs?|tablist|tabnav)-/],
  [
    'toggle',
    /-(accordion|collapsible|(accordion|collaps\w+|toggle|faq)-(header|heading|title|trigger|toggle|button|question)|(read|show)-?more)-$/,
  ],
  [
    'panel',
    /-((tabs?|accordion|collaps\w+|toggle|faq|expand\w*)-?(item-)?(pane|panel|content|body|collapse|answer))-$|^-collapse-$/,
  ],
];

const REGIONS = setOf('logo header menu switch related reviews footer overlay');
/** "has-header" and "menu-open" describe a state of a wrapper; "tag-cookies" describes the goods. */
const MERE_MENTION =
  /-(has|with|without|no|not|is|show|hide|enabled?|open|after|before|above|below|under|tag|cat)-/;
/** A card or a product has a header, footer and logo of its own. */
const COMPONENT =
  /-(product|pdp|card|item|tile|listing|review|comment|post|article|entry|accordion|panel|tabs?|table|widget|box|buybox|price|seller|payment|modal)-/;
const PAGE_WIDE = setOf('logo header footer');

const NO_HINTS: ReadonlySet<Hint> = new Set();
const MAX_NAME_LENGTH = 100;
const MAX_REMEMBERED_NAMES = 20_000;
const hintsByName = new Map<string, Hint[]>();

export function hintsOf({ tag, attribs, classes }: Markup): ReadonlySet<Hint> {
  if (tag === 'html' || tag === 'body') return NO_HINTS;
  const hints: Hint[] = [];
  const declared = BY_TAG_OR_ROLE.get(attribs.role ?? '') ?? BY_TAG_OR_ROLE.get(tag);
  if (declared) hints.push(declared);
  if (attribs['aria-modal'] === 'true') hints.push('overlay');
  if (attribs['data-a-strike'] === 'true') hints.push('oldPrice');
  const ownTag = tag.includes('-') ? tag : undefined;
  for (const name of [...classes, attribs.id, attribs['data-testid'], ownTag]) {
    if (name && name.length <= MAX_NAME_LENGTH) hints.push(...hintsOfName(name));
  }
  return hints.length > 0 ? new Set(hints) : NO_HINTS;
}

function hintsOfName(name: string): Hint[] {
  const known = hintsByName.get(name);
  if (known) return known;
  const words = `-${name.replace(/([a-z])(?=[A-Z])/g, '$1-')}-`.toLowerCase().replace(/[^a-z]+/g, '-');
  const hints = BY_NAME.filter(([, pattern]) => pattern.test(words))
    .map(([hint]) => hint)
    .filter((hint) => !(REGIONS.has(hint) && (MERE_MENTION.test(words) || /[:[]/.test(name))))
    .filter((hint) => !(PAGE_WIDE.has(hint) && COMPONENT.test(words)));
  if (hintsByName.size >= MAX_REMEMBERED_NAMES) hintsByName.clear();
  // A copy, because a slice of the page would keep the whole page in memory.
  hintsByName.set(Buffer.from(name).toString(), hints);
  return hints;
}
