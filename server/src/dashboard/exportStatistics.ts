import type { dashboardRoutes } from '@sagitta/core/dashboard/routes.ts';
import type { Turnaround } from '@sagitta/core/dashboard/schemas.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import type { RouteCall } from '../infrastructure/http/implementRoute.ts';
import { sendCsv, type CsvRow } from '../infrastructure/http/sendCsv.ts';
import { getStatistics } from './getStatistics.ts';

const TEXTS = {
  en: {
    day: 'Day',
    location: 'Location',
    radiologist: 'Radiologist',
    header: [
      'Grouped by',
      'Group',
      'Final reports',
      'Mean turnaround (min)',
      'Median turnaround (min)',
      '90th percentile (min)',
      'On time (%)',
    ],
  },
  pl: {
    day: 'Dzień',
    location: 'Placówka',
    radiologist: 'Radiolog',
    header: [
      'Podział',
      'Grupa',
      'Opisy ostateczne',
      'Średni czas opisu (min)',
      'Mediana czasu opisu (min)',
      '90. percentyl (min)',
      'W terminie (%)',
    ],
  },
};

function buildRow(
  dimension: string,
  name: string,
  figures: Turnaround,
): CsvRow {
  const decimals = [
    figures.meanTurnaroundMinutes,
    figures.medianTurnaroundMinutes,
    figures.p90TurnaroundMinutes,
    figures.onTimeRate && figures.onTimeRate * 100,
  ].map((value) => (value === null ? null : { decimal: value.toFixed(1) }));
  return [dimension, name, figures.finalizedCount, ...decimals];
}

export async function exportStatistics({
  services: { database },
  member,
  query: { language, ...filter },
  response,
}: RouteCall<typeof dashboardRoutes.exportStatistics>): Promise<void> {
  const { days, locations, radiologists } =
    await database.runInTenantTransaction(member, async (context) => {
      await recordAuditEvent(context, 'statistics_exported', {
        details: filter,
      });
      return getStatistics(context, filter);
    });
  const texts = TEXTS[language];
  await sendCsv(response, {
    fileName: 'statistics.csv',
    header: texts.header,
    rows: [
      ...days.map((day) => buildRow(texts.day, day.date, day)),
      ...locations.map((group) => buildRow(texts.location, group.name, group)),
      ...radiologists.map((group) =>
        buildRow(texts.radiologist, group.name, group),
      ),
    ],
  });
}
