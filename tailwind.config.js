const path = require('node:path');

const plugin = require('tailwindcss/plugin');

const { fixedColors, fontFamilies, schemeColors } = require('./theme.config');

function formatRgbChannels(hexColor) {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

function buildColorVariables(colorScheme) {
  return Object.fromEntries(
    Object.entries(schemeColors).map(([name, values]) => [
      `--color-${name}`,
      formatRgbChannels(values[colorScheme]),
    ]),
  );
}

const variableColors = Object.fromEntries(
  Object.keys(schemeColors).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because `dev/` is a second Expo root that shares this file.
  content: [path.join(__dirname, '{src,dev}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  // With 'media', NativeWind throws in the browser preview. Colors still follow the system scheme.
  darkMode: 'class',
  // These set a CSS variable per color class, which costs a context provider per native view.
  corePlugins: { backgroundOpacity: false, borderOpacity: false, textOpacity: false },
  theme: {
    colors: { ...variableColors, ...fixedColors, transparent: 'transparent' },
    fontFamily: fontFamilies,
    extend: {
      borderRadius: { ticket: '20px', card: '16px', button: '14px', input: '12px', pill: '7px' },
      opacity: { 12: '0.12' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': buildColorVariables('light'),
        '@media (prefers-color-scheme: dark)': { ':root': buildColorVariables('dark') },
      }),
    ),
  ],
};
