import { bySeverity, type Severity } from '#contract';
import {
  findMisspeltBrands,
  type Imitation,
  imitatedInAddress,
  type Misspelling,
} from '../lexicon/brands.ts';
import { kindOfWord } from '../lexicon/address-words.ts';
import { keyOf } from '../lexicon/letters.ts';
import { isNew } from '../features/goods.ts';
import type { Finding } from '../verdict/judgement.ts';
import type { Passage } from '../features/passages.ts';
import { around, clip, wordsIn } from '../features/quotes.ts';
import type { Scene } from '../features/scene.ts';
import { showsCompany } from './missing-identity.ts';

const category = 'brand_misspelling';

/** A dealer trades under its own name; a page that poses as the brand takes the brand's. */
function posesAs({ name, added }: Imitation, scene: Scene): boolean {
  const { passages, shopNames } = scene;
  const own = passages.filter(
    ({ role, studied }) => studied && !['reviews', 'related', 'buyer'].includes(role),
  );
  if (own.some(({ is }) => is.independent > 0.8)) return false;
  const brand = keyOf(name);
  const isBrandsName = ({ text }: Passage) => {
    const rest = wordsIn(text)
      .map(keyOf)
      .filter((word) => !brand.includes(word));
    return keyOf(text).includes(brand) && rest.every((word) => kindOfWord(word));
  };
  const claimsToBeOfficial = own.some(({ is, text }) => is.official > 0.7 && keyOf(text).includes(brand));
  const hidesBehindBrand = !showsCompany(scene) && shopNames.some(({ text }) => keyOf(text).includes(brand));
  const names = [...shopNames, ...own.filter(({ role }) => role === 'title')];
  return (
    claimsToBeOfficial ||
    hidesBehindBrand ||
    names.some(isBrandsName) ||
    (shopNames.length === 0 && added.some((word) => kindOfWord(word) === 'lure'))
  );
}

function inAddress(scene: Scene): Finding[] {
  return scene.listing.blocks
    .filter(({ role }) => role === 'address')
    .flatMap((block) => {
      const imitation = imitatedInAddress(block.text);
      if (!imitation || (block.words && imitation.ocrCouldCause)) return [];
      if (imitation.how === 'words_added' && !posesAs(imitation, scene)) return [];
      const quote = clip(block.text.slice(imitation.start, imitation.end));
      return [
        {
          category,
          severity: 'high',
          quote,
          block,
          summaryKey: 'brand_in_address',
          summaryParams: { name: imitation.name },
        },
      ];
    });
}

function severityOf({ disguised }: Misspelling, passage: Passage, scene: Scene): Severity {
  if (disguised || (!scene.isPrivate && (scene.shopNames.includes(passage) || passage.is.sold_by > 0.7)))
    return 'high';
  const isTitle = passage.block === scene.title?.block || (scene.isCatalogue && passage.is.item > 0.7);
  if (isNew(scene)) return isTitle ? 'high' : 'medium';
  return 'low';
}

/** The OCR confuses 0 with a capital O, but does not put a digit among small letters: "R0lex" is as written. */
const couldBeMisread = ({ ocrCouldCause, start, end }: Misspelling, { block, text }: Passage) =>
  block.words !== undefined && ocrCouldCause && !/\p{L}\d\p{Ll}{2}/u.test(text.slice(start, end));

function inText(scene: Scene): Finding[] {
  const named = scene.passages.filter(
    ({ role, block }) => role === 'title' || (role === 'main' && block.isAlt),
  );
  return [...new Set([...scene.offer, ...scene.shopNames, ...named])].flatMap((passage) =>
    findMisspeltBrands(passage.text)
      .filter((misspelling) => !couldBeMisread(misspelling, passage))
      .map((misspelling): Finding => ({
        category,
        severity: severityOf(misspelling, passage, scene),
        quote: around(passage.text, misspelling, 30),
        block: passage.block,
        summaryKey: 'brand_misspelt',
        summaryParams: { name: misspelling.brand.name },
      })),
  );
}

const MOST_FLAGS = 2;

export function brandMisspelling(scene: Scene): Finding[] {
  const findings = [...inAddress(scene), ...inText(scene)].sort(bySeverity);
  const isFirstOfBrand = (finding: Finding) =>
    finding === findings.find((other) => other.summaryParams?.name === finding.summaryParams?.name);
  return findings.filter(isFirstOfBrand).slice(0, MOST_FLAGS);
}
