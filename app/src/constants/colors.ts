// Free of React, for the share link's page. The app imports theme.ts.

/** STAT is error, urgent is warning, final and paid are success, work in progress is info. */
export type Tone =
  'neutral' | 'accent' | 'success' | 'warning' | 'error' | 'info' | 'ai';

const TONE_FILLS: Record<Tone, string> = {
  neutral: '#8D8D8D',
  accent: '#46B7C6',
  success: '#10B981',
  warning: '#F59E0B',
  error: '#EF4444',
  info: '#3B82F6',
  ai: '#7C3AED',
};

function buildTints(alphaHex: string): Record<Tone, string> {
  return Object.fromEntries(
    Object.entries(TONE_FILLS).map(([tone, fill]) => [tone, fill + alphaHex]),
  ) as Record<Tone, string>;
}

export const darkTheme = {
  isDark: true,
  canvas: '#0D0D0D',
  /** Behind lists and groups of cards. */
  groupedCanvas: '#0D0D0D',
  card: '#191919',
  field: '#191919',
  hover: '#232323',
  /** For a tinted control, whose text would lose its contrast if it were dimmed. */
  hoverOutline: 'inset 0 0 0 1px #8D8D8D80',
  skeleton: '#FFFFFF14',
  backdrop: '#000000A6',
  viewport: '#000000',
  border: '#FFFFFF14',
  borderStrong: '#FFFFFF33',
  fieldBorder: '#656565',
  accentGradient: ['#46B7C6', '#3D97C5'] as [string, string],
  accentGlow: '0 4px 16px #46B7C640',
  cardShadow: '0 2px 12px #0000000A',
  floatingShadow: '0 8px 24px #00000033',
  destructiveFill: '#CD1B27',
  destructiveHover: '#B81823',
  fills: TONE_FILLS,
  tints: buildTints('33'),
  /** Each reaches WCAG AA contrast on every surface, also under its own tint. */
  text: {
    primary: '#FAFAFA',
    secondary: '#A6A6A6',
    muted: '#8D8D8D',
    onAccent: '#0D0D0D',
    onDestructive: '#FFFFFF',
    neutral: '#A6A6A6',
    accent: '#46B7C6',
    success: '#20BE89',
    warning: '#F59E0B',
    error: '#FF6E6B',
    info: '#649FFF',
    ai: '#A583FF',
  },
};

export type Theme = typeof darkTheme;
export type TextColor = keyof Theme['text'];

export const lightTheme: Theme = {
  ...darkTheme,
  isDark: false,
  canvas: '#FFFFFF',
  groupedCanvas: '#F8FAFC',
  card: '#FFFFFF',
  field: '#FAFAFA',
  hover: '#F4F7FA',
  skeleton: '#E2E8F0',
  backdrop: '#1A202C73',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  fieldBorder: '#919196',
  accentGradient: ['#46B7C6', '#46B7C6'],
  accentGlow: '0 2px 12px #46B7C633',
  tints: buildTints('1A'),
  text: {
    ...darkTheme.text,
    primary: '#1A202C',
    secondary: '#5B697E',
    muted: '#68707C',
    neutral: '#566479',
    accent: '#017783',
    success: '#017A54',
    warning: '#975F01',
    error: '#CD1B27',
    info: '#1B63D4',
    ai: '#7C3AED',
  },
};
