import { expect } from '@playwright/test';

/** Answers the file dialog that `buttonName` opens. A file is a path, or has `name` and `bytes` or `buildBytes`. */
export async function chooseFiles(
  page,
  files,
  buttonName: string | RegExp = /^(Choose|Add) files$/,
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const payloads = await Array.fromAsync(files, async (file) =>
    typeof file === 'string'
      ? file
      : {
          name: file.name,
          mimeType: 'application/octet-stream',
          buffer: Buffer.from(file.bytes ?? (await file.buildBytes())),
        },
  );
  await (await chooser).setFiles(payloads);
}

/** Submits the Upload screen's form, and returns the id of the case. */
export async function startUpload(page): Promise<string> {
  await page.getByRole('button', { name: /^Upload [\d,]+ files?$/ }).click();
  await expect(page).toHaveURL(/\/uploads\?caseId=/);
  return new URL(page.url()).searchParams.get('caseId');
}

export function waitForUploadCompletion(page) {
  return expect(page.getByText('Upload complete')).toBeVisible({
    timeout: 120_000,
  });
}

/**
 * On the Upload screen, sends one study to the preselected patient or case and waits
 * until it is complete. `fillForm` runs before the form is submitted. Returns the id
 * of the case, which the button "Open case" then opens.
 */
export async function uploadStudy(page, files, fillForm = async () => {}) {
  await chooseFiles(page, files);
  await fillForm();
  const caseId = await startUpload(page);
  await waitForUploadCompletion(page);
  return caseId;
}
