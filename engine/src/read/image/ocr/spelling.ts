/** Settles characters that typefaces draw alike, where the rest of the word leaves only one reading. */
export function settleLookAlikes(word: string): string {
  // Letters inside a name are left alone: "G-SH0CK" may be a disguise, and that is evidence.
  const amount = word.replace(/(?<=^R?)S(?=[\doO.,]+[.,][\doO]{2}$)/, '$$');
  if (/^\p{Sc}?[\doO.,:]+%?$/u.test(amount) && /\d/.test(amount)) return amount.replace(/[oO]/g, '0');
  // A word seldom ends in a small l and one capital.
  return amount.replace(/(?<=\p{L})l(?=\p{Lu}\P{L}*$)/u, 'I');
}
