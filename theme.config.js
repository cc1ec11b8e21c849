/** Colors that follow the color scheme. Text colors reach 4.5:1 on `surface` and on their 12% tint. */
const schemeColors = {
  primary: { light: '#16304F', dark: '#E0B872' },
  onPrimary: { light: '#FFFFFF', dark: '#1A1408' },
  accent: { light: '#C9973F', dark: '#E0B872' },
  background: { light: '#FFFFFF', dark: '#0E0F11' },
  surface: { light: '#F7F5F1', dark: '#1A1C20' },
  border: { light: '#E7E1D7', dark: '#2B2E34' },
  foreground: { light: '#17191C', dark: '#F4F3F0' },
  muted: { light: '#69635B', dark: '#ABA59C' },
  success: { light: '#17693C', dark: '#5AD48C' },
  info: { light: '#1C58A6', dark: '#86B7F7' },
  statusGiven: { light: '#6A3DB3', dark: '#C0A2F5' },
  statusAttended: { light: '#0A626C', dark: '#6FD3DC' },
  warning: { light: '#855300', dark: '#F2BD55' },
  error: { light: '#B02828', dark: '#F88A8A' },
};

/** Colors that are the same in both color schemes. */
const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  brandNavy: schemeColors.primary.light,
  brandGold: schemeColors.accent.light,
};

/** One family per weight, because Android ignores `fontWeight` on custom fonts. */
const fontFamilies = {
  heading: 'Raleway_800ExtraBold',
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
};

module.exports = { schemeColors, fixedColors, fontFamilies };
