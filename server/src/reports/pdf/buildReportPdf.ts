import type { Language } from '@sagitta/core/auth/schemas.ts';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import { createParagraphs } from '@sagitta/core/reports/document/blocks.ts';
import { parseReportHtml } from '@sagitta/core/reports/document/parseReportHtml.ts';
import type { SignedReport } from '@sagitta/core/reports/schemas.ts';
import { formatPhoneNumber } from '@sagitta/core/text/phoneNumbers.ts';
import {
  createText,
  createView,
  type PdfDocument,
  type PdfNode,
  type PdfStyle,
} from '../../infrastructure/pdf/pdfDocument.ts';
import { PDF_COLORS, pdfStyles } from '../../infrastructure/pdf/pdfStyles.ts';
import { buildBodyNodes, buildCallout } from './buildBodyNodes.ts';
import { buildCriticalResultNode } from './buildCriticalResultNode.ts';
import { buildKeyImageNodes } from './buildKeyImageNodes.ts';
import { joinDetails } from './joinDetails.ts';
import type { RenderedKeyImage } from './renderKeyImages.ts';
import type { ReportExport } from './reportExport.ts';
import { REPORT_TEXTS, type ReportTexts } from './reportTexts.ts';

interface StatusMarking {
  label: string;
  color: string;
  watermark?: string;
  notice?: string;
}

function getStatusMarking(
  { status, isEnteredInError }: SignedReport,
  texts: ReportTexts,
): StatusMarking {
  if (isEnteredInError) {
    const label = texts.enteredInError;
    return {
      label,
      color: PDF_COLORS.error,
      watermark: label,
      notice: texts.enteredInErrorNotice,
    };
  }
  const label = texts.statuses[status];
  return status === 'preliminary'
    ? {
        label,
        color: PDF_COLORS.warning,
        watermark: texts.preliminary,
        notice: texts.preliminaryNotice,
      }
    : { label, color: PDF_COLORS.accentText };
}

function buildPageHeader(
  { report, caseDetail, studyDate }: ReportExport,
  { label, color }: StatusMarking,
  texts: ReportTexts,
): PdfNode {
  const { patient } = report;
  const { modality, bodyPart, accessionNumber } = caseDetail;
  const formatDate = (date: string): string =>
    new Date(date).toLocaleDateString(texts.locale, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      timeZone: 'UTC',
    });
  const buildColumn = (title: string, lines: (string | null)[]): PdfNode =>
    createView({ flex: 1 }, [
      createText(pdfStyles.heading, title),
      ...lines.flatMap((line) =>
        line ? createText(pdfStyles.detail, line) : [],
      ),
    ]);
  return createView(styles.pageHeader, [
    createText(
      { ...pdfStyles.overline, color },
      joinDetails(label, `${texts.version} ${report.version}`),
    ),
    createView(styles.row, [
      buildColumn(formatPatientName(patient), [
        joinDetails(
          `${texts.born} ${formatDate(patient.birthDate)}`,
          texts.sexes[patient.sex],
        ),
        `${texts.mrn} ${patient.mrn}`,
      ]),
      buildColumn(`${modality} ${bodyPart}`, [
        studyDate && `${texts.studyDate} ${formatDate(studyDate)}`,
        accessionNumber && `${texts.accessionNumber} ${accessionNumber}`,
      ]),
    ]),
  ]);
}

export function buildReportPdf(
  reportExport: ReportExport,
  keyImages: RenderedKeyImage[],
  language: Language,
): PdfDocument {
  const { report, caseDetail, location, logo, tenantName } = reportExport;
  const texts = REPORT_TEXTS[language];
  const marking = getStatusMarking(report, texts);
  const timeFormat = new Intl.DateTimeFormat(texts.locale, {
    dateStyle: 'long',
    timeStyle: 'long',
    timeZone: report.locationTimezone,
  });
  const buildSignature = (
    style: PdfStyle,
    signerName: string,
    signedAt: string,
  ): PdfNode =>
    createView(
      style,
      [
        createText({ fontWeight: 600 }, `${texts.signedBy} ${signerName}`),
        createText(pdfStyles.detail, timeFormat.format(new Date(signedAt))),
      ],
      { wrap: false },
    );

  return {
    title: texts.title,
    language,
    letterhead: {
      name: location.name,
      lines: [
        location.address,
        location.afterHoursPhone
          ? `${texts.afterHoursPhone}: ${formatPhoneNumber(location.afterHoursPhone)}`
          : '',
      ],
      logo,
    },
    pageHeader: buildPageHeader(reportExport, marking, texts),
    footerText: joinDetails(texts.title, tenantName),
    watermark: marking.watermark,
    body: [
      createView({ marginBottom: 4 }, [
        createText(pdfStyles.title, texts.title),
        caseDetail.referrerName !== '' &&
          createText(
            pdfStyles.secondary,
            `${texts.referrer} ${caseDetail.referrerName}`,
          ),
        marking.notice !== undefined &&
          createText(
            { ...styles.notice, color: marking.color },
            marking.notice,
          ),
      ]),
      ...report.addenda.map(
        ({ isEnteredInError, text, signerName, createdAt }) =>
          buildCallout(
            isEnteredInError ? PDF_COLORS.error : PDF_COLORS.accentText,
            joinDetails(
              texts.addendum,
              isEnteredInError && texts.enteredInError,
            ),
            [
              ...buildBodyNodes(createParagraphs(text), texts),
              buildSignature({ fontSize: 9 }, signerName, createdAt),
            ],
          ),
      ),
      ...buildBodyNodes(parseReportHtml(report.bodyHtml), texts),
      buildSignature(styles.signature, report.signerName, report.signedAt),
      ...report.criticalResults.map((result) =>
        buildCriticalResultNode(result, language, timeFormat),
      ),
      ...buildKeyImageNodes(
        keyImages,
        report.keyImages.length - keyImages.length,
        texts,
      ),
    ],
  };
}

const styles = {
  pageHeader: {
    gap: 3,
    marginBottom: 14,
    paddingBottom: 10,
    borderBottomWidth: 0.5,
    borderColor: PDF_COLORS.rule,
  },
  row: { flexDirection: 'row', gap: 18 },

  notice: { marginTop: 6, fontWeight: 600 },
  signature: {
    marginTop: 14,
    paddingTop: 8,
    borderTopWidth: 0.5,
    borderColor: PDF_COLORS.rule,
  },
} satisfies Record<string, PdfStyle>;
