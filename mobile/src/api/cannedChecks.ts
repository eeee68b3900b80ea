import {
  CATEGORY_OF_KIND,
  writeSummary,
  type Assessment,
  type CitedFlag,
  type FlagKind,
  type Seen,
  type SeenKind,
  type Severity,
  type Verdict,
} from '@contract';

type Canned = Pick<Assessment, 'summaryKey' | 'summaryParams'> & Partial<Assessment>;

const flag = (kind: FlagKind, severity: Severity, evidenceText: string): CitedFlag => ({
  category: CATEGORY_OF_KIND[kind],
  kind,
  severity,
  evidenceText,
  evidenceBox: null,
  picture: null,
});

const seen = (kind: SeenKind, text: string): Seen => ({ kind, text, box: null, picture: null });

const CANNED: Record<Verdict, Canned> = {
  fine: {
    summaryKey: 'no_flags',
    summaryParams: { item: 'Enamel stovetop kettle' },
    knownRetailer: 'Example Store',
    notSeen: ['checkout'],
    seen: [seen('item', 'Enamel stovetop kettle'), seen('price', '£34.00'), seen('former_price', '£39.00')],
  },
  check_first: {
    summaryKey: 'countdown',
    summaryParams: { item: 'Linen duvet set' },
    flags: [flag('countdown', 'medium', 'Offer ends in 00:09:41')],
    seen: [seen('item', 'Linen duvet set'), seen('price', '£89.00')],
  },
  dont_buy: {
    summaryKey: 'payment_demanded',
    summaryParams: { item: 'Mirrorless camera kit', more: 1 },
    suggestReadReviews: true,
    flags: [
      flag('seller_name', 'medium', 'Sold by QZWVKT'),
      flag('payment_demanded', 'high', 'Gift cards only'),
    ],
    seen: [seen('item', 'Mirrorless camera kit'), seen('seller', 'QZWVKT')],
  },
  not_enough_data: { summaryKey: 'no_offer', summaryParams: {} },
};

export const cannedAssessment = (verdict: Verdict): Assessment => ({
  verdict,
  summary: writeSummary(CANNED[verdict].summaryKey, CANNED[verdict].summaryParams),
  knownRetailer: null,
  isMarketplace: false,
  suggestReadReviews: false,
  notSeen: [],
  flags: [],
  seen: [],
  ...CANNED[verdict],
});
