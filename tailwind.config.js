const {FONTS, tokensOf} = require('./src/themes/tokens');

const colorNames = Object.keys(tokensOf('lagoon', 'light').colors);

module.exports = {
  content: ['./src/**/*.tsx', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  // Each weight is a family of its own, so `font-medium` must set no weight.
  corePlugins: {fontWeight: false},
  theme: {
    colors: Object.fromEntries(colorNames.map(n => [n, `var(--${n})`])),
    extend: {fontFamily: FONTS, borderRadius: {card: '20px', control: '14px'}},
  },
};
