import { writeSummary, type Assessment, type Verdict } from '@contract';

type Canned = Pick<Assessment, 'summaryKey' | 'summaryParams'> & Partial<Assessment>;

const CANNED: Record<Verdict, Canned> = {
  fine: {
    summaryKey: 'no_flags',
    summaryParams: { item: 'Enamel stovetop kettle' },
    knownRetailer: 'Example Store',
    notSeen: ['checkout'],
  },
  check_first: {
    summaryKey: 'pressure',
    summaryParams: { item: 'Linen duvet set' },
    flags: [
      {
        category: 'pressure_tactic',
        severity: 'medium',
        evidenceText: 'Offer ends in 00:09:41',
        evidenceBox: { x: 0.1, y: 0.1, w: 0.6, h: 0.03 },
      },
    ],
  },
  dont_buy: {
    summaryKey: 'payment_demanded',
    summaryParams: { item: 'Mirrorless camera kit', more: 1 },
    suggestReadReviews: true,
    flags: [
      {
        category: 'random_seller_name',
        severity: 'medium',
        evidenceText: 'Sold by QZWVKT',
        evidenceBox: null,
      },
      {
        category: 'unprotected_payment',
        severity: 'high',
        evidenceText: 'Gift cards only',
        evidenceBox: null,
      },
    ],
  },
  not_enough_data: { summaryKey: 'no_offer', summaryParams: {} },
};

export const cannedAssessment = (verdict: Verdict): Assessment => ({
  verdict,
  summary: writeSummary(CANNED[verdict].summaryKey, CANNED[verdict].summaryParams),
  knownRetailer: null,
  suggestReadReviews: false,
  notSeen: [],
  flags: [],
  ...CANNED[verdict],
});
