import { LINK_PATHS } from '@sagitta/core/sharing/rules.ts';
import type {
  LinkedCase,
  LinkedReport,
} from '@sagitta/core/sharing/schemas.ts';
import i18next, { t } from 'i18next';
import { saveFile } from '../services/platform/saveFile.web.ts';
import { joinLabels } from '../utils/caseLabels.ts';
import { createButton, createElement } from './elements.ts';
import type { LinkClient } from './LinkClient.ts';
import { formatDate, formatTimestamp } from './localization.ts';

export function formatPatientDetails(report: LinkedReport | null): string {
  return report
    ? joinLabels(report.patient.mrn, formatDate(report.patient.birthDate))
    : '';
}

function createPdfControls(client: LinkClient): HTMLElement[] {
  const errorText = createElement('p', { class: 'error', role: 'alert' });
  const button = createButton(
    t('linkPage.downloadPdf'),
    () => void downloadPdf(),
  );

  async function downloadPdf(): Promise<void> {
    button.disabled = true;
    errorText.textContent = '';
    try {
      const bytes = await client.fetchBytes(
        `${LINK_PATHS.reportPdf}?language=${i18next.resolvedLanguage}`,
      );
      await saveFile({
        bytes,
        name: 'report.pdf',
        contentType: 'application/pdf',
      });
    } catch {
      errorText.textContent = t('linkPage.failed');
    } finally {
      button.disabled = false;
    }
  }
  return [button, errorText];
}

/** Addenda come first, because they may correct the report. */
export function createReportView(
  client: LinkClient,
  { report, patientName }: LinkedCase,
): HTMLElement {
  if (!report) {
    return createElement(
      'div',
      { class: 'report' },
      createElement('p', { class: 'card' }, t('linkPage.reportPending')),
    );
  }
  const createSignature = (name: string, signedAt: string): HTMLElement =>
    createElement(
      'p',
      { class: 'caption' },
      t('linkPage.signature', {
        name,
        time: formatTimestamp(signedAt, report.locationTimezone),
      }),
    );
  const body = createElement('div', { class: 'report-text' });
  // The server stores only its own serialization of the allowed elements.
  body.innerHTML = report.bodyHtml;
  return createElement(
    'article',
    { class: 'report' },
    ...report.addenda.map(({ text, signerName, createdAt }) =>
      createElement(
        'section',
        { class: 'card addendum' },
        createElement('h2', {}, t('linkPage.addendum')),
        createElement('p', { class: 'report-text' }, text),
        createSignature(signerName, createdAt),
      ),
    ),
    createElement(
      'section',
      { class: 'card' },
      createElement('h2', {}, t('linkPage.finalReport')),
      createElement(
        'p',
        { class: 'caption' },
        joinLabels(patientName, formatPatientDetails(report)),
      ),
      body,
      createSignature(report.signerName, report.signedAt),
    ),
    ...createPdfControls(client),
  );
}
