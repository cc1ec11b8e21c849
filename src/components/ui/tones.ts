/** The colors that text and icons may use. Class names are literal so that Tailwind finds them. */
export const TEXT_COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  success: 'text-success',
  info: 'text-info',
  statusGiven: 'text-statusGiven',
  statusAttended: 'text-statusAttended',
  warning: 'text-warning',
  error: 'text-error',
  background: 'text-background',
  white: 'text-white',
};

export const TINT_CLASSES = {
  muted: 'bg-muted/12',
  primary: 'bg-primary/12',
  success: 'bg-success/12',
  info: 'bg-info/12',
  statusGiven: 'bg-statusGiven/12',
  statusAttended: 'bg-statusAttended/12',
  warning: 'bg-warning/12',
  error: 'bg-error/12',
};

export type TextColor = keyof typeof TEXT_COLOR_CLASSES;
/** A text color that also has a tinted background. */
export type Tone = keyof typeof TINT_CLASSES;
