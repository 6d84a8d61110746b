import type { ColorName } from './colors';

/** Text and container colours that are used together. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
  info: { foreground: 'primary', background: 'primaryContainer' },
  open: { foreground: 'openText', background: 'openContainer' },
  warning: { foreground: 'warningText', background: 'warningContainer' },
  closed: { foreground: 'closedText', background: 'closedContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
