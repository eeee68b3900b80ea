import type { FlagCategory, Severity } from '#contract';
import { showsCompany } from '../../signals/missing-identity.ts';
import type { Role } from '../../listing.ts';
import type { Label } from '../../model/labels.ts';
import { goodsAt } from '../../features/goods.ts';
import { chanceOf } from '../../features/passages.ts';
import type { Scene } from '../../features/scene.ts';
import type { Line } from './excerpt.ts';

/** Far below what the built-in judge flags on: the doubtful cases are the ones that a larger model is for. */
const CONCEIVABLE = 0.05;
const PLAUSIBLE = 0.2;
const CUT = { notable: 50, deep: 70 };
const FEWEST_REVIEWS = 3;
const SELLERS_VOICE: Role[] = ['title', 'preview', 'header', 'main', 'seller', 'footer'];

type Grounds = (line: Line, scene: Scene) => Severity | undefined;

const sellerSays = ({ passage, role }: Line, ...labels: Label[]) =>
  passage && SELLERS_VOICE.includes(role) ? chanceOf(passage, ...labels) : 0;

const payment: Grounds = (line) => {
  const chance = sellerSays(line, 'pay_demand', 'pay_push');
  if (chance <= CONCEIVABLE) return undefined;
  return chance > PLAUSIBLE ? 'high' : 'medium';
};

const identity: Grounds = (line, scene) => {
  if (scene.retailer || scene.isPrivate || showsCompany(scene)) return undefined;
  const standsInstead = sellerSays(
    line,
    'copyright',
    'placeholder',
    'empty_label',
    'informal_contact',
    'dm_orders',
  );
  return standsInstead > CONCEIVABLE ? 'medium' : undefined;
};

const pressure: Grounds = (line, { retailer }) => {
  if (sellerSays(line, 'countdown', 'deadline', 'low_stock', 'in_demand') <= CONCEIVABLE) return undefined;
  return retailer ? 'low' : 'medium';
};

const discount: Grounds = (line, scene) => {
  const { deal, facts } = line;
  if (!deal) return sellerSays(line, 'giveaway') > CONCEIVABLE ? 'medium' : undefined;
  const { priceInDollars, lowestPlausibleDollarsWhenNew: usual } = facts;
  const cut = Math.max(deal.percentOff, priceInDollars && usual ? 100 * (1 - priceInDollars / usual) : 0);
  if (scene.retailer?.marketplace === false) return cut >= CUT.deep ? 'low' : undefined;
  const mayBeMisread = scene.listing.source === 'image' && !deal.confirmed;
  const { isBranded, isElectronic } = goodsAt(scene, deal.asking.passage);
  if (cut >= CUT.deep && !mayBeMisread && (isBranded || isElectronic)) return 'high';
  return cut >= CUT.notable ? 'medium' : undefined;
};

const reviews: Grounds = ({ role, passage }, { passages }) => {
  const generic = passages.filter(
    (other) => other.role === 'reviews' && other.is.generic_review > CONCEIVABLE,
  );
  const count = new Set(generic.map(({ block }) => block)).size;
  return role === 'reviews' && generic.includes(passage!) && count >= FEWEST_REVIEWS ? 'medium' : undefined;
};

/**
 * The gravest flag of each kind that a line can bear, or none. A model that obeys a stranger's review
 * could otherwise condemn a shop by quoting its "Add to basket".
 */
export const GROUNDS: Record<FlagCategory, Grounds> = {
  unprotected_payment: payment,
  missing_identity: identity,
  brand_misspelling: ({ facts }) =>
    facts.imitates || facts.addsWordsTo || facts.misspells ? 'high' : undefined,
  pressure_tactic: pressure,
  implausible_discount: discount,
  templated_reviews: reviews,
  random_seller_name: ({ facts }, { retailer }) => facts.hasNoiseName && (retailer ? 'low' : 'medium'),
};
