import { expect, it } from 'vitest';
import { report } from './report.ts';

it('shows what was read after the warnings, without its escape characters', () => {
  const assessment = {
    verdict: 'check_first',
    summary: 'A countdown pushes you to buy in a hurry.',
    notSeen: [],
    flags: [
      { category: 'pressure_tactic', kind: 'countdown', severity: 'medium', evidenceText: 'Ends in 04:59' },
    ],
    seen: [
      { kind: 'item', text: 'Oak\x1bbench' },
      { kind: 'price', text: '£140' },
    ],
  };
  expect(report(assessment, false)).toContain(
    '  A countdown hurries you (medium)\n    “Ends in 04:59”\n\nWhat we read\n  Item: “Oak bench”\n  Price: “£140”\n',
  );
});
