import { fixedColors } from './theme';

const MIN_CONTRAST_RATIO = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Returns the WCAG contrast ratio of white on `hexColor`. */
export function getContrastWithWhite(hexColor: string): number {
  const luminance = parseChannels(hexColor)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
    .reduce((sum, value, index) => sum + value * (LUMINANCE_WEIGHTS[index] ?? 0), 0);
  return 1.05 / (luminance + 0.05);
}

/** Multiplies each channel of `hexColor` by `factor`. */
export function darkenColor(hexColor: string, factor: number): string {
  const channels = parseChannels(hexColor).map((channel) => Math.floor(channel * factor));
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns the team's color, darkened until white text is legible on it. */
export function getTeamBackgroundColor(team: { color: string | null } | undefined): string {
  let color = team?.color ? `#${team.color}` : fixedColors.brandNavy;
  while (getContrastWithWhite(color) < MIN_CONTRAST_RATIO) color = darkenColor(color, 0.95);
  return color;
}
