import type { Block, Listing, PageSource } from '../../listing.ts';
import { blocksOf } from './blocks.ts';
import { withinBudget } from './budget.ts';
import { decodePage } from './decode.ts';
import { layOut, type Layout } from './layout.ts';
import { isUnfilled } from './placeholders.ts';
import { assignRoles } from './roles.ts';
import { parseTree, tidy, type Tree } from './tree.ts';

const MAX_ADDRESS_LENGTH = 200;
const MAX_PREVIEW_LENGTH = 1000;
/** Less content than this, with no headline and no price, is a loading notice at most. */
const MAX_SHELL_LENGTH = 120;

/** Reads a page's visible text, as the shopper sees it, without running its scripts. */
export function readPage(source: PageSource): Listing {
  const tree = parseTree(
    decodePage(source),
    new Map(source.frames?.map((frame) => [frame.src, decodePage(frame)])),
  );
  const layout = layOut(tree);
  const headline = assignRoles(layout, tree.title, URL.parse(source.url ?? '')?.pathname === '/');
  const { blocks, rows } = blocksOf(layout);
  const { kept, contentCut } = withinBudget(blocks, rows);
  const isShell = !headline && hasNoContent(layout, kept);
  const isBroken = source.interrupted || tree.stopped || contentCut;
  const isPartial = source.truncated || tree.missesFrame;
  const gates = gatesOf(layout);
  return {
    source: 'page',
    url: source.url,
    blocks: [
      ...addressOf(source.url),
      ...(isShell ? previewOf(tree) : lines('title', [tree.title])),
      ...kept,
    ],
    extent: isBroken ? 'broken' : isShell ? 'preview' : isPartial ? 'partial' : 'whole',
    ...(isUnfilled(layout) && { unfilled: true }),
    ...(gates.length > 0 && { gates }),
  };
}

function addressOf(url: string | null): Block[] {
  const hostAndPath = url?.replace(/^https?:\/\//i, '').split(/[?#]/, 1)[0] ?? '';
  return lines('address', [tidy(hostAndPath.slice(0, MAX_ADDRESS_LENGTH)).replace(/\/$/, '')]);
}

function previewOf({ title, meta }: Tree): Block[] {
  const description =
    meta.get('og:description') || meta.get('twitter:description') || meta.get('description');
  return [
    ...lines('title', [meta.get('og:title') || meta.get('twitter:title'), title]),
    ...lines('preview', [description]),
  ];
}

const lines = (role: Block['role'], texts: (string | undefined)[]): Block[] =>
  [...new Set(texts)].flatMap((text) =>
    text?.trim() ? { text: text.slice(0, MAX_PREVIEW_LENGTH).trim(), role } : [],
  );

function hasNoContent({ parts }: Layout, blocks: Block[]): boolean {
  const content = blocks.filter(({ role, isAlt }) => !isAlt && (role === 'main' || role === 'reviews'));
  const length = content.reduce((sum, { text }) => sum + text.length, 0);
  const ownsPrice = ({ role, prices, children }: Layout['root']) =>
    role === 'main' && prices > children.reduce((sum, child) => sum + child.prices, 0);
  return length <= MAX_SHELL_LENGTH && !parts.some(ownsPrice);
}

/** A sign-in form in the header or a newsletter's captcha in the footer stands in place of nothing. */
function gatesOf({ parts }: Layout): NonNullable<Listing['gates']> {
  const gates = new Set<'password' | 'captcha'>();
  for (const { tag, attribs, hints, role } of parts) {
    if (role !== 'main' && role !== 'overlay') continue;
    if (tag === 'input' && attribs.type?.toLowerCase() === 'password') gates.add('password');
    if (hints.has('captcha') || /captcha/i.test(attribs.action ?? attribs.src ?? '')) gates.add('captcha');
  }
  return [...gates];
}
