import type { PdfStyle } from './pdfDocument.ts';

/** The app's light theme. */
export const PDF_COLORS = {
  text: '#1A202C',
  secondary: '#566479',
  accentText: '#017986',
  accent: '#46B7C6',
  rule: '#CBD5E1',
  warning: '#9C6201',
  error: '#CD1B27',
  ai: '#7C3AED',
};

export const pdfStyles = {
  title: { fontSize: 20, fontWeight: 600 },
  heading: { fontSize: 12, fontWeight: 600 },
  secondary: { color: PDF_COLORS.secondary },
  detail: { fontSize: 9, color: PDF_COLORS.secondary },
  overline: {
    fontSize: 8,
    fontWeight: 600,
    textTransform: 'uppercase',
    color: PDF_COLORS.secondary,
  },
} satisfies Record<string, PdfStyle>;
