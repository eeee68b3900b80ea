/** Control and direction characters in a listing could otherwise redraw the terminal. */
const UNSAFE = /[\p{Cc}\p{Bidi_Control}]/gu;

export const printable = (text: string): string => text.replace(UNSAFE, ' ');

/** JSON.stringify escapes only the first 32 control characters. A raw line break here is its indentation. */
export const printableJson = (value: unknown, indent?: number): string =>
  JSON.stringify(value, null, indent).replace(UNSAFE, (character) =>
    character === '\n' ? character : `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** Resolves once the line is out. Ends the program quietly if the reader has left, as `head` does. */
export function print(line: string): Promise<void> {
  return new Promise((resolve) =>
    process.stdout.write(`${line}\n`, (error?: NodeJS.ErrnoException | null) => {
      if (!error) return resolve();
      if (error.code === 'EPIPE') process.exit(0);
      console.error(`Cannot write the output (${error.code}).`);
      process.exit(2);
    }),
  );
}
