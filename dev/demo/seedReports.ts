import { randomUUID } from 'node:crypto';
import { serializeBlocks } from '@sagitta/core/reports/document/serializeBlocks.ts';
import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import type { SignatureStatus } from '@sagitta/core/reports/schemas.ts';
import {
  rankTemplates,
  renderTemplate,
} from '@sagitta/core/reports/templates.ts';
import {
  saveTestDraft,
  signTestAddendum,
  signTestReport,
} from '../fixtures/reports.ts';
import type { DemoCaseName } from './cases.ts';
import { backdateClock, type Demo } from './Demo.ts';

interface DemoReport {
  caseName: DemoCaseName;
  status: 'draft' | SignatureStatus;
  minutesAfterUpload: number;
  /** Sentences of the best matching template, and what replaces them. */
  edits?: Record<string, string>;
  addendum?: string;
}

const ADDENDUM_DELAY_MINUTES = 26 * 60;

const DEMO_REPORTS: DemoReport[] = [
  {
    caseName: 'finalPriorChestCt',
    status: 'final',
    minutesAfterUpload: 210,
    edits: {
      'No nodule, mass or consolidation.':
        'An 8 mm solid nodule in the right upper lobe. No other nodule and no consolidation.',
      'Normal CT of the chest.':
        'Indeterminate 8 mm right upper lobe nodule. Follow-up CT in six months is recommended.',
    },
    addendum:
      'The referrer confirms that there is no earlier chest imaging elsewhere. The recommendation is unchanged.',
  },
  {
    caseName: 'finalNormalRadiograph',
    status: 'final',
    minutesAfterUpload: 48,
  },
  {
    caseName: 'preliminaryHeadCt',
    status: 'preliminary',
    minutesAfterUpload: 22,
    edits: {
      'No haemorrhage, mass': 'No parenchymal haemorrhage, mass',
      'No midline shift.': 'Slight midline shift to the right.',
      'No collection or subarachnoid blood.':
        'An acute subdural haematoma over the left convexity, up to 5 mm thick. No subarachnoid blood.',
      'No acute intracranial abnormality.':
        'Acute left subdural haematoma, 5 mm thick. Urgent neurosurgical advice is recommended.',
    },
  },
  {
    caseName: 'inProgressNormalHeadCt',
    status: 'draft',
    minutesAfterUpload: 150,
  },
];

const DEMO_MACROS = [
  { shortcut: 'nod', text: 'A solid nodule of [size] mm in the [lobe].' },
  {
    shortcut: 'tel',
    text: 'The findings were discussed with [name] by telephone at [time].',
  },
  { shortcut: 'same', text: 'No significant change since the previous study.' },
];

export async function seedReports(demo: Demo): Promise<void> {
  for (const report of DEMO_REPORTS) await seedReport(demo, report);
  for (const body of DEMO_MACROS) {
    await demo.tenant.radiologist.api.callRoute(reportRoutes.saveMacro, {
      params: { id: randomUUID() },
      body,
    });
  }
}

async function seedReport(
  { server, cases }: Demo,
  { caseName, status, minutesAfterUpload, edits = {}, addendum }: DemoReport,
): Promise<void> {
  const demoCase = cases[caseName];
  const reader = demoCase.reader!;
  const ageMinutes = demoCase.ageMinutes - minutesAfterUpload;
  backdateClock(server, ageMinutes);

  const { items } = await reader.api.callRoute(reportRoutes.listTemplates);
  const { template } = rankTemplates(items, demoCase)[0]!;
  let bodyHtml = serializeBlocks(renderTemplate(template.sections, demoCase));
  for (const [original, replacement] of Object.entries(edits)) {
    if (!bodyHtml.includes(original)) {
      throw new Error(`template "${template.name}" lacks "${original}"`);
    }
    bodyHtml = bodyHtml.replace(original, replacement);
  }

  if (status === 'draft') {
    await saveTestDraft(reader, demoCase.id, bodyHtml, template.id);
  } else {
    await signTestReport(reader, demoCase.id, {
      status,
      bodyHtml,
      templateId: template.id,
    });
  }
  if (addendum) {
    backdateClock(server, ageMinutes - ADDENDUM_DELAY_MINUTES);
    await signTestAddendum(reader, demoCase.id, { text: addendum });
  }
}
