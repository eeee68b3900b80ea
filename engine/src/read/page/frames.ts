const DESCRIPTION =
  /desc(?:ri|[^a-z]|$)|beschreibung|beschrijving|(?:item|product|goods)[-_ ]?(?:detail|info)/i;

/** Whether a frame holds the listing's own words, as eBay's description does, and not a video or an advert. */
export function isDescriptionFrame(tag: string, attribs: Record<string, string>): boolean {
  const { src, srcdoc, id, name, title } = attribs;
  if (!src?.trim() || srcdoc !== undefined || /^\s*(?:about|javascript):/i.test(src)) return false;
  const names = [id, name, title, attribs.class, src.split('?', 1)[0]];
  return tag === 'frame' || (tag === 'iframe' && names.some((text) => text && DESCRIPTION.test(text)));
}
