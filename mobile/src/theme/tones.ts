/** Each accent's classes, spelt out because Tailwind only finds whole class names. */
export const tones = {
  action: { solid: 'bg-action', tint: 'bg-action-tint', ink: 'action-ink' },
  green: { solid: 'bg-green', tint: 'bg-green-tint', ink: 'green-ink' },
  amber: { solid: 'bg-amber', tint: 'bg-amber-tint', ink: 'amber-ink' },
  red: { solid: 'bg-red', tint: 'bg-red-tint', ink: 'red-ink' },
  grey: { solid: 'bg-grey', tint: 'bg-grey-tint', ink: 'grey-ink' },
} as const;

export type Tone = keyof typeof tones;
