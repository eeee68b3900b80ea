const tokens = require('./src/theme/tokens.json');

const mapValues = (values, change) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, change(value, name)]));
const px = (value) => `${value}px`;
const variables = (scheme) =>
  Object.fromEntries(Object.entries(tokens.colors).map(([role, pair]) => [`--${role}`, pair[scheme]]));

module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // No `dark:` class is used, as the variables follow the system; the default, 'media', crashes NativeWind's web dev build.
  darkMode: 'class',
  // A weight is a font file of its own, so `font-bold` names a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...mapValues(tokens.colors, (_, role) => `var(--${role})`) },
    spacing: mapValues({ ...tokens.space, ...tokens.size, px: 1 }, px),
    borderRadius: mapValues(tokens.radius, px),
    fontSize: mapValues(tokens.type, (sizeAndLine) => sizeAndLine.map(px)),
    fontFamily: tokens.fonts,
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ':root': variables(0), '@media (prefers-color-scheme: dark)': { ':root': variables(1) } }),
  ],
};
