import { expect, test } from 'vitest';
import { settleLookAlikes } from './spelling.ts';

test.each([
  ['$1ooo', '$1000'],
  ['2O%', '20%'],
  ['S24.50', '$24.50'],
  ['RS310,00', 'R$310,00'],
  ['TouchlD', 'TouchID'],
  ['S24', 'S24'],
  ['R0lex', 'R0lex'],
  ['8oz', '8oz'],
])('%s is read as %s', (seen, meant) => expect(settleLookAlikes(seen)).toBe(meant));
