import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = {
  chip: 6,
  sm: 8,
  control: 10,
  md: 12,
  lg: 16,
  xl: 20,
  sheet: 24,
  full: 999,
} as const;

export const typography = {
  display: {
    fontSize: 32,
    lineHeight: 38,
    fontWeight: '600',
    letterSpacing: -0.8,
  },
  title: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '600',
    letterSpacing: -0.5,
  },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  note: { fontSize: 15, lineHeight: 24 },
  cell: { fontSize: 14, lineHeight: 20 },
  cellStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  overline: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export const spring = { damping: 20, stiffness: 300, mass: 1 };

export const animations = {
  pulse: {
    keyframes: { to: { opacity: 0.5 } },
    timing: {
      animationDuration: '800ms',
      animationDirection: 'alternate',
      animationIterationCount: 'infinite',
    },
  },
  entrance: {
    keyframes: { from: { opacity: 0, transform: 'scale(0.96)' } },
    timing: { animationDuration: '200ms', animationTimingFunction: 'ease-out' },
  },
} as const;

export const breakpoints = {
  phone: 330,
  tablet: 700,
  desktop: 900,
  workspace: 1200,
} as const;

export const contentWidths = {
  form: 640,
  page: 1040,
  wide: 1600,
  full: undefined,
} as const;

export const MIN_TOUCH_SIZE = 44;
