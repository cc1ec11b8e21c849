/** The browser preview cannot show whether a class name resolves to a style on a phone. */
import { execFileSync } from 'node:child_process';

import { colorScheme } from 'nativewind';
import { Platform } from 'react-native';
import { act, render, screen, setupAllComponents } from 'react-native-css-interop/test';

import { darkColors, fontFamilies, lightColors } from '@/lib/theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Pill } from './pill';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'src/global.css'],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

beforeAll(setupAllComponents);

function renderWithStyles(element) {
  return render(element, { css, cssOptions: { inlineRem: 16 } });
}

function formatRgba(hexColor, alpha = 1) {
  const channels = hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16));
  // The CSS compiler stores alpha as a 32-bit float.
  return `rgba(${channels.join(', ')}, ${Math.fround(alpha)})`;
}

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('resolves the %s theme color of a button', (scheme, colors) => {
  renderWithStyles(<Button label="Save" onPress={jest.fn()} />);
  act(() => colorScheme.set(scheme));
  expect(screen.getByRole('button')).toHaveStyle({ backgroundColor: formatRgba(colors.primary) });
});

it('resolves the size and spacing of a button', () => {
  renderWithStyles(<Button label="Save" onPress={jest.fn()} />);
  expect(screen.getByRole('button')).toHaveStyle({
    minHeight: 52,
    borderRadius: 14,
    paddingLeft: 12,
  });
});

it('resolves the font of a heading', () => {
  renderWithStyles(<AppText variant="title">Seasons</AppText>);
  expect(screen.getByText('Seasons')).toHaveStyle({
    fontFamily: fontFamilies.heading,
    fontSize: 28,
    lineHeight: 34,
  });
});

it('resolves the translucent tint of a pill', () => {
  renderWithStyles(<Pill label="Sold" tone="success" />);
  act(() => colorScheme.set('light'));
  expect(screen.root).toHaveStyle({ backgroundColor: formatRgba(lightColors.success, 0.12) });
});
