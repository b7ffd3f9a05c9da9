import {
  createImage,
  createText,
  createView,
  type PdfDocument,
  type PdfNode,
  type PdfStyle,
} from './pdfDocument.ts';
import { PDF_COLORS, pdfStyles } from './pdfStyles.ts';

const MARGIN = 48;
const PAGE_NUMBER_WIDTH = 90;

/** Surrounds the body with the letterhead, page header, footer and watermark. */
export function buildPageNodes(document: PdfDocument): PdfNode[] {
  const { letterhead, pageHeader, footerText, watermark, body } = document;
  const createFixedView = (style: PdfStyle, child?: PdfNode): PdfNode[] =>
    child ? [createView(style, [child], { fixed: true })] : [];
  return [
    ...createFixedView(
      frameStyles.watermarkLayer,
      watermark ? createText(frameStyles.watermark, watermark) : undefined,
    ),
    ...createFixedView(
      frameStyles.footer,
      createText({ maxLines: 2, textOverflow: 'ellipsis' }, footerText),
    ),
    createView(frameStyles.letterhead, [
      createView({ flex: 1 }, [
        createText(frameStyles.letterheadName, letterhead.name),
        ...letterhead.lines
          .filter(Boolean)
          .map((line) => createText(pdfStyles.secondary, line)),
      ]),
      letterhead.logo && createImage(frameStyles.logo, letterhead.logo),
    ]),
    ...createFixedView({}, pageHeader),
    ...body,
  ];
}

const footerStyle: PdfStyle = {
  position: 'absolute',
  bottom: 28,
  fontSize: 8,
  color: PDF_COLORS.secondary,
};

export const frameStyles = {
  page: {
    padding: MARGIN,
    paddingBottom: 64,
    fontSize: 10,
    color: PDF_COLORS.text,
  },
  letterhead: {
    flexDirection: 'row',
    gap: 24,
    marginBottom: 20,
    paddingBottom: 14,
    borderBottomWidth: 2,
    borderColor: PDF_COLORS.accent,
  },
  letterheadName: {
    fontSize: 15,
    fontWeight: 600,
    color: PDF_COLORS.accentText,
  },
  logo: {
    width: 140,
    height: 48,
    objectFit: 'contain',
    objectPositionX: '100%',
  },
  footer: { ...footerStyle, left: MARGIN, right: MARGIN + PAGE_NUMBER_WIDTH },
  pageNumber: {
    ...footerStyle,
    right: MARGIN,
    width: PAGE_NUMBER_WIDTH,
    textAlign: 'right',
  },
  watermarkLayer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
  },
  watermark: {
    fontSize: 64,
    fontWeight: 600,
    textAlign: 'center',
    textTransform: 'uppercase',
    opacity: 0.1,
    transform: 'rotate(-35deg)',
  },
} satisfies Record<string, PdfStyle>;
