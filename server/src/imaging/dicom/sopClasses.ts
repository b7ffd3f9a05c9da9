import type { DicomHeader } from '@sagitta/core/dicom/header.ts';
import type { SeriesKind } from '@sagitta/core/imaging/series.ts';
import type { CaseDocument } from '@sagitta/core/uploads/schemas.ts';

// Storage SOP classes (PS3.4 B.5), by what follows their common prefix.
const STORAGE_PREFIX = '1.2.840.10008.5.1.4.1.1.';
/** CR, DX, MG, CT, US, MR, secondary capture, XA, RF, tomosynthesis, NM and PET. */
const IMAGE_CLASSES = /^(1|2|3|6|7|12|13|20|128|130)(\.|$)|^4(\.[134])?$/;
const SECONDARY_CAPTURE_CLASSES = /^7(\.|$)/;
/** CR, DX, MG, CT, MR, tomosynthesis, NM and PET, whose devices write no patient banner into the pixels. */
const UNANNOTATED_CLASSES = /^(1|2|4|13\.1\.3|20|128|130)(\.|$)/;

function getSuffix(sopClassUid: string): string {
  return sopClassUid.startsWith(STORAGE_PREFIX)
    ? sopClassUid.slice(STORAGE_PREFIX.length)
    : '';
}

export function requiresPixelData(sopClassUid: string): boolean {
  return IMAGE_CLASSES.test(getSuffix(sopClassUid));
}

export function getDocumentKind(sopClassUid: string): CaseDocument['kind'] {
  const suffix = getSuffix(sopClassUid);
  if (suffix === '104.1') return 'pdf';
  if (suffix === '88.59') return 'key_object_selection';
  if (suffix.startsWith('88.')) return 'structured_report';
  return suffix.startsWith('11.') ? 'presentation_state' : 'other';
}

/** DICOM marks neither MR localizers nor dose screens, so vendors' usual names count too. */
export function getSeriesKind(
  { sopClassUid, modality, seriesDescription }: DicomHeader,
  imageType: string[],
): SeriesKind {
  const isCapture =
    SECONDARY_CAPTURE_CLASSES.test(getSuffix(sopClassUid)) ||
    imageType.includes('SCREEN SAVE');
  if (
    isCapture &&
    /^dose|dose (report|info)|patient protocol|summary/i.test(seriesDescription)
  ) {
    return 'dose_screen';
  }
  const isLocalizer =
    imageType.includes('LOCALIZER') ||
    (['CT', 'MR'].includes(modality) &&
      /scout|topogram|scanogram|locali[sz]er|surview|^survey|plane loc/i.test(
        seriesDescription,
      ));
  return isLocalizer ? 'localizer' : 'diagnostic';
}

/**
 * Whether the pixels may show the patient's name or ID. BurnedInAnnotation (0028,0301)
 * is optional, and a screen capture often inherits NO from its source image.
 */
export function mayShowIdentifiers(
  { sopClassUid, seriesDescription }: DicomHeader,
  imageType: string[],
  burnedInAnnotation: string,
): boolean {
  const suffix = getSuffix(sopClassUid);
  const isCapture =
    SECONDARY_CAPTURE_CLASSES.test(suffix) ||
    [seriesDescription, ...imageType].some((text) =>
      /screen.?(save|shot|cap)|dose.?(rep|info|rec)|patient protocol/i.test(
        text,
      ),
    );
  if (isCapture) return true;
  return burnedInAnnotation
    ? burnedInAnnotation.toUpperCase() !== 'NO'
    : !UNANNOTATED_CLASSES.test(suffix);
}
