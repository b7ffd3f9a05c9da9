import {
  createImage,
  createText,
  createView,
  type PdfNode,
  type PdfStyle,
} from '../../infrastructure/pdf/pdfDocument.ts';
import { PDF_COLORS, pdfStyles } from '../../infrastructure/pdf/pdfStyles.ts';
import { joinDetails } from './joinDetails.ts';
import type { RenderedKeyImage } from './renderKeyImages.ts';
import type { ReportTexts } from './reportTexts.ts';

const KEY_IMAGES_PER_ROW = 2;

export function buildKeyImageNodes(
  images: RenderedKeyImage[],
  omittedCount: number,
  texts: ReportTexts,
): PdfNode[] {
  const figures = images.map(({ png, label, seriesNumber, imageNumber }) =>
    createView(styles.figure, [
      createImage(styles.keyImage, png),
      createText(
        pdfStyles.detail,
        joinDetails(
          label,
          seriesNumber !== null && `${texts.series} ${seriesNumber}`,
          `${texts.image} ${imageNumber}`,
        ),
      ),
    ]),
  );
  const title = createView({ marginBottom: 6 }, [
    createText(
      { ...pdfStyles.heading, color: PDF_COLORS.accentText },
      texts.keyImages,
    ),
    createText(pdfStyles.detail, texts.keyImageNotice),
  ]);
  const rows = Map.groupBy(figures, (_, index) =>
    Math.floor(index / KEY_IMAGES_PER_ROW),
  );
  return [
    ...Array.from(rows, ([rowIndex, row]) =>
      createView(
        { marginTop: 14 },
        [rowIndex === 0 && title, createView(styles.row, row)],
        { wrap: false },
      ),
    ),
    ...(omittedCount > 0
      ? [
          createText(
            { marginTop: 10 },
            `${texts.omittedKeyImages}: ${omittedCount}`,
          ),
        ]
      : []),
  ];
}

const styles = {
  row: { flexDirection: 'row', gap: 18 },
  figure: { width: 240, gap: 3 },
  keyImage: {
    width: 240,
    height: 240,
    objectFit: 'contain',
    backgroundColor: 'black',
  },
} satisfies Record<string, PdfStyle>;
