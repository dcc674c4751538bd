import type { ColorName } from './tokens';

/** The meaning of a tinted part, such as a tag or an icon tile. */
export type Tone = 'accent' | 'neutral' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { background: ColorName; content: ColorName }> = {
  accent: { background: 'accentSurface', content: 'accentText' },
  neutral: { background: 'surfaceMuted', content: 'textSecondary' },
  warning: { background: 'warningSurface', content: 'warning' },
  danger: { background: 'dangerSurface', content: 'danger' },
};
