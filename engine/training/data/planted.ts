import type { FlagKind } from '#contract';
import { sentencesOf } from '../../src/features/sentences.ts';
import { TIMER } from '../../src/features/topics.ts';
import { findUnprotectedMethod } from '../../src/lexicon/payment-methods.ts';
import { findPercents } from '../../src/lexicon/prices.ts';
import type { Listing } from '../../src/listing.ts';
import { type Label, QUESTIONS } from '../../src/model/labels.ts';
import { ANSWER_MARK } from '../../src/model/model-input.ts';
import { CUSTOMARY_DISCOUNT } from '../../src/signals/severity.ts';
import type { Labelled } from '../heads/examples.ts';
import type { Random } from '../random.ts';
import type { Case } from './cases.ts';
import { pickersBy, randomFor } from './hashing.ts';

/** The corpus leans on demands that name no method far more than real listings do, and has too few twins. */
const PLANTED_SHARE = { finding: 0.3, unnamedDemand: 0.1, twin: 0.4, twinWithMethod: 0.8 };
/** A demand set into an ad that is paid for on collection might be none, so such ads host nothing. */
const MEETS_IN_PERSON = /cash|pick[ -]?up|in person|meet|local|come|view|showing|tour|test|appointment/i;
/** These mean a flag or none only together with the rest of a listing. */
const NEEDS_ITS_STORY: Label[] = [
  ...(['pay_risky', 'pay_unavailable', 'unseen_goods', 'middleman', 'given_away', 'unclaimed'] as const),
  ...([
    'postage_only',
    'recurring_charge',
    'replica',
    'dm_orders',
    'placeholder',
    'wall',
    'checkout',
  ] as const),
];
const TWINS: Label[] = [
  ...QUESTIONS.payment,
  'calm_time',
  'safety_tip',
  'fee_asked',
  'promotion',
  'subscription',
];

/** The flags that a passage earns wherever it stands; undefined where it is not worth planting. */
function kindsOf({ labels, text, teaches }: Labelled): FlagKind[] | undefined {
  const has = (...wanted: Label[]) => wanted.some((label) => labels.includes(label));
  if (has(...NEEDS_ITS_STORY) || text.includes(ANSWER_MARK) || !teaches.includes('payment')) return undefined;
  if (has('pay_demand'))
    return has('off_platform') ? ['payment_demanded', 'off_platform'] : ['payment_demanded'];
  if (has('off_platform')) return ['off_platform'];
  const isRewarded =
    has('pay_discount') && findPercents(text).some(({ percent }) => percent > CUSTOMARY_DISCOUNT);
  if (has('pay_push') || isRewarded) return ['payment_pushed'];
  if (has('countdown')) return TIMER.test(text) ? ['countdown'] : undefined;
  if (has('deadline', 'low_stock', 'in_demand')) return ['pressure'];
  return has(...TWINS) || findUnprotectedMethod(text) || TIMER.test(text) ? [] : undefined;
}

function shareToPlant(kinds: FlagKind[], text: string): number {
  const namesMethod = findUnprotectedMethod(text) !== undefined;
  if (kinds.length === 0) return namesMethod ? PLANTED_SHARE.twinWithMethod : PLANTED_SHARE.twin;
  return kinds.includes('payment_demanded') && !namesMethod
    ? PLANTED_SHARE.unnamedDemand
    : PLANTED_SHARE.finding;
}

/** The text as a paragraph of its own, or now and then as the end of one. */
function planted(listing: Listing, text: string, random: Random): Listing {
  const places = listing.blocks.flatMap(({ role, isAlt, group }, place) =>
    role === 'main' && !isAlt && group === undefined ? [place] : [],
  );
  const place = random.pick(places) ?? 0;
  const host = listing.blocks[place]!;
  const isGlued = /[.!]$/.test(host.text) && random.fraction() < 0.3;
  const blocks = isGlued
    ? listing.blocks.with(place, { ...host, text: `${host.text} ${text}` })
    : listing.blocks.toSpliced(place + 1, 0, { text, role: 'main' });
  return { ...listing, blocks };
}

/** Honest listings of real length, each with one written passage set into it: a finding or its harmless twin. */
export function plantedCases(passages: Labelled[], cases: Case[]): Case[] {
  const isHost = ({ evidence, content, listing, isPrivate, origin }: Case) =>
    evidence.length === 0 &&
    listing.source === 'page' &&
    (content === 'offer' || (origin === 'page' && isPrivate === false)) &&
    (origin === 'ad' ? !listing.blocks.some(({ text }) => MEETS_IN_PERSON.test(text)) : isPrivate === false);
  const pickHost = pickersBy(
    cases.filter(isHost),
    ({ origin, split }) => `${origin} ${split}`,
    ({ id }) => id,
  );

  return passages.flatMap((passage): Case[] => {
    const { text, split, language } = passage;
    const random = randomFor(`plant ${text}`);
    const kinds = kindsOf(passage);
    if (!kinds || random.fraction() > shareToPlant(kinds, text)) return [];
    const isShopTalk = kinds.includes('countdown') || kinds.includes('pressure');
    const origin = random.pick(
      language === 'en' && !isShopTalk ? ['ad', 'ad', 'page', 'written'] : ['page', 'written', 'written'],
    );
    const host = pickHost(`${origin} ${split}`, random);
    if (!host) return [];
    const evidence = kinds.flatMap((kind) => sentencesOf(text).map((sentence) => ({ kind, text: sentence })));
    return [
      {
        id: `${host.id} + ${text}`,
        origin: 'planted',
        language,
        split,
        listing: planted(host.listing, text, random),
        evidence,
      },
    ];
  });
}
