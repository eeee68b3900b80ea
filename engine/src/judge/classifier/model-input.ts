const MARKED_AMOUNT = /«([^»]{1,40})»/;

/** A passage as the encoder sees it, in training and in use. */
export function modelInput(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/[’‘`]/g, "'").replace(/\s+/g, ' ').trim();
}

/** Hides every figure, so that an amount in «guillemets» is told from its neighbours by the words alone. */
export function amountInput(marked: string): string {
  return marked
    .replace(MARKED_AMOUNT, (_, amount: string) => (amount.includes('%') ? '«%»' : '«$»'))
    .replace(/\d[\d.,]*/g, '9');
}
