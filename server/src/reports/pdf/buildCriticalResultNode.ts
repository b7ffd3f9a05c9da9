import type { Language } from '@sagitta/core/auth/schemas.ts';
import {
  listResultEvents,
  type ResultEvent,
} from '@sagitta/core/criticalResults/listResultEvents.ts';
import type {
  CriticalResult,
  CriticalResultKind,
} from '@sagitta/core/criticalResults/schemas.ts';
import {
  createText,
  type PdfNode,
} from '../../infrastructure/pdf/pdfDocument.ts';
import { PDF_COLORS } from '../../infrastructure/pdf/pdfStyles.ts';
import { buildCallout } from './buildBodyNodes.ts';

interface ResultTexts {
  kinds: Record<CriticalResultKind, string>;
  unacknowledged: string;
  formatVersion: (reportVersion: number) => string;
  events: Record<ResultEvent['kind'], (event: ResultEvent) => string>;
}

const RESULT_TEXTS: Record<Language, ResultTexts> = {
  en: {
    kinds: {
      critical_result: 'Critical result',
      findings_changed: 'Findings changed',
    },
    unacknowledged: 'Not acknowledged',
    formatVersion: (version) =>
      `Version ${version} of the report changes findings that were given earlier.`,
    events: {
      flagged: ({ name }) => `Flagged by ${name}`,
      escalated: () => 'Escalated to the admins',
      app: ({ name }) => `${name} acknowledged it in the app`,
      phone: ({ name, recorderName }) =>
        `${name} was told by phone, recorded by ${recorderName}`,
    },
  },
  pl: {
    kinds: {
      critical_result: 'Wynik krytyczny',
      findings_changed: 'Zmiana rozpoznania',
    },
    unacknowledged: 'Brak potwierdzenia',
    formatVersion: (version) =>
      `Wersja ${version} opisu zmienia przekazane wcześniej rozpoznanie.`,
    events: {
      flagged: ({ name }) => `Zgłoszenie: ${name}`,
      escalated: () => 'Przekazano administratorom',
      app: ({ name }) => `Potwierdzenie w aplikacji: ${name}`,
      phone: ({ name, recorderName }) =>
        `Powiadomiono telefonicznie: ${name} (wpis: ${recorderName})`,
    },
  },
};

/** The finding, and who was told, when and how. */
export function buildCriticalResultNode(
  result: CriticalResult,
  language: Language,
  timeFormat: Intl.DateTimeFormat,
): PdfNode {
  const { kind, finding, reportVersion, acknowledgedAt } = result;
  const texts = RESULT_TEXTS[language];
  const lines = listResultEvents(result).map(
    (event) =>
      `${timeFormat.format(new Date(event.at))} · ${texts.events[event.kind](event)}`,
  );
  if (!acknowledgedAt) lines.push(texts.unacknowledged);
  return buildCallout(PDF_COLORS.error, texts.kinds[kind], [
    createText(
      { fontWeight: 600 },
      reportVersion === null ? finding : texts.formatVersion(reportVersion),
    ),
    ...lines.map((line) => createText({ fontSize: 9 }, line)),
  ]);
}
