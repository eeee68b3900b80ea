import type { EvidenceBox } from '#contract';

/** Where a block stands, as far as markup or layout shows. The judge refines this from the words. */
export type Role =
  /** The link's own address, or a screenshot's address bar. */
  | 'address'
  /** A page's <title>, or its preview title. */
  | 'title'
  /** A page's preview description; present only when the body is an empty shell. */
  | 'preview'
  /** The logo or the name at the top of the page or screen. */
  | 'siteName'
  /** Announcement bars and whatever else stands above the content. */
  | 'header'
  /** Navigation, filters, option lists and breadcrumbs. */
  | 'menu'
  /** The content itself, and anything that cannot be placed. */
  | 'main'
  /** Recommendations and adverts. */
  | 'related'
  | 'reviews'
  | 'footer'
  /** Cookie notices and dialogs that lie over the page. */
  | 'overlay'
  /** Chat bubbles, by who wrote them. */
  | 'seller'
  | 'buyer'
  /** The phone's status bar, the keyboard and the browser's own controls. */
  | 'chrome';

/** A run of a block's text, in UTF-16 offsets. */
export interface Span {
  start: number;
  end: number;
}

export interface Word extends Span {
  box: EvidenceBox;
  /** How sure the OCR is of the word's least certain character, from 0 to 1. */
  confidence: number;
}

/** One paragraph, line of a list, row or bubble, as the shopper sees it. */
export interface Block {
  /** Trimmed, with single spaces and no control characters. */
  text: string;
  role: Role;
  /** 1 for the most prominent heading, up to 6. */
  heading?: number;
  /** Image alt text, which is visible but is not set among the other words. */
  isAlt?: boolean;
  /** Parts that are links or buttons. Known for pages only. */
  controls?: Span[];
  /** Parts that are struck through. */
  struck?: Span[];
  /** Shared by the blocks of one tile or review, among repeated siblings. */
  group?: number;
  /** Screenshots only. */
  box?: EvidenceBox;
  /** Which of the check's pictures the box is on; absent where the shopper has no copy of it. */
  picture?: number;
  words?: Word[];
}

/** The only thing that passes from reading to judging. */
export interface Listing {
  source: 'page' | 'image';
  /** The address that finally served the content; null for an uploaded screenshot. */
  url: string | null;
  /** In reading order. */
  blocks: Block[];
  /**
   * `whole`: a page to its end. `partial`: a screenshot, a page cut at the size limit, or one whose
   * description frame was not seen. `broken`: a dropped connection or a limit of our own stopped the reading
   * inside the listing. `preview`: an empty shell's preview text.
   */
  extent: 'whole' | 'partial' | 'broken' | 'preview';
  /** Pictures only: the share of the text that was found but could not be read. */
  unread?: number;
  /** Pages only: template expressions stood in place of the item's title or price. */
  unfilled?: true;
  /** Pages only: forms and widgets that may stand in place of the content. */
  gates?: ('password' | 'captcha')[];
}

export interface PageSource {
  kind: 'page';
  bytes: Uint8Array;
  url: string | null;
  charset?: string;
  /** Cut at the size limit. */
  truncated: boolean;
  /** The connection broke, or the time ran out, before the page's end. */
  interrupted?: boolean;
  /** The description frames that were fetched, each with its `src` as the page wrote it. */
  frames?: { src: string; bytes: Uint8Array; charset?: string }[];
}

/** Bytes to be read, as fetched, uploaded or saved. */
export type Source =
  | PageSource
  | { kind: 'image'; bytes: Uint8Array; url: string | null }
  /** One to five overlapping parts of one capture, top first. */
  | { kind: 'pictures'; parts: Uint8Array[] };
