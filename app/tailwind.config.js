const { FONT_FAMILIES, PALETTES, TYPE_SCALE, WIDTHS } = require('./src/theme/tokens');

const mapValues = (table, change) =>
  Object.fromEntries(Object.entries(table).map(([name, value]) => [name, change(value, name)]));

module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    screens: { wide: `${WIDTHS.wide}px`, desk: `${WIDTHS.desk}px` },
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...mapValues(PALETTES.light, (_, name) => `rgb(var(--${name}) / <alpha-value>)`),
    },
    fontFamily: mapValues(FONT_FAMILIES, (family) => [family, 'system-ui', 'sans-serif']),
    fontSize: mapValues(TYPE_SCALE, ({ size, line }) => [`${size}px`, `${line}px`]),
    borderRadius: { none: '0', DEFAULT: '2px', panel: '4px', row: '12px', sheet: '16px', full: '9999px' },
    extend: { borderWidth: { hairline: '0.5px' }, maxWidth: { page: `${WIDTHS.page}px` } },
  },
};
