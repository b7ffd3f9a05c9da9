import {
  buildTestStudy,
  getTestPixelValue,
} from '../../dev/dicom/buildTestStudy.ts';
import { openApp } from '../../dev/fixtures/openApp.ts';
import { uploadTestStudy } from '../../dev/fixtures/studies.ts';
import { waitForLosslessFrame } from './viewer.ts';

export async function openViewer(page, user, caseId) {
  await openApp(page, user, `cases/${caseId}/viewer`);
  await waitForLosslessFrame(page);
}

/** Uploads a `buildTestStudy` with these series, and opens it as the radiologist. */
export async function openTestStudy(page, tenant, series?) {
  const caseDetail = await uploadTestStudy(
    tenant,
    buildTestStudy({ series }).files,
  );
  await openViewer(page, tenant.radiologist, caseDetail.id);
  return caseDetail;
}

/** The display value of a `buildTestStudy` pixel under a LINEAR window (PS3.3 C.11.2.1.2.1). */
export function getExpectedValue(
  [x, y],
  sliceIndex,
  { center = 40, width = 400 } = {},
) {
  const level =
    (getTestPixelValue(x, y, sliceIndex) - (center - 0.5)) / (width - 1) + 0.5;
  return Math.round(Math.min(1, Math.max(0, level)) * 255);
}
