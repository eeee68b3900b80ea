import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  display: 'text-display font-bold',
  title: 'text-title font-bold',
  section: 'text-section font-semibold',
  heading: 'text-heading font-semibold',
  lead: 'text-heading font-regular',
  body: 'text-body font-regular',
  strong: 'text-body font-semibold',
  small: 'text-small font-regular',
  label: 'text-small font-semibold',
  caption: 'text-caption font-regular',
  badge: 'text-badge font-bold uppercase tracking-[0.5px]',
};

const COLORS = {
  ink: 'text-ink',
  muted: 'text-muted',
  action: 'text-action',
  'on-solid': 'text-on-solid',
  'action-ink': 'text-action-ink',
  'green-ink': 'text-green-ink',
  'amber-ink': 'text-amber-ink',
  'red-ink': 'text-red-ink',
  'grey-ink': 'text-grey-ink',
};
export type TextColor = keyof typeof COLORS;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color = 'ink', level, className = '', ...rest }: Props) {
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${COLORS[color]} ${className}`}
      // Already large, these would otherwise break mid-word at the biggest text sizes.
      maxFontSizeMultiplier={variant === 'display' || variant === 'title' ? 1.4 : undefined}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
    />
  );
}
