import type { Turnaround } from '@sagitta/core/dashboard/schemas.ts';
import i18next from 'i18next';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatDuration } from '../../utils/dateFormats.ts';

const MISSING_VALUE = '—';

export function formatTurnaround(minutes: number | null): string {
  return minutes === null ? MISSING_VALUE : formatDuration(Math.round(minutes));
}

/** Reads 100% only if no case was late. */
export function formatOnTimeRate(rate: number | null): string {
  if (rate === null) return MISSING_VALUE;
  return `${Math.min(Math.round(rate * 100), rate < 1 ? 99 : 100)}%`;
}

export function describeTurnaround(figures: Turnaround): string {
  return joinLabels(
    i18next.t('dashboard.reportCount', { count: figures.finalizedCount }),
    figures.finalizedCount > 0 &&
      i18next.t('dashboard.figures', {
        median: formatTurnaround(figures.medianTurnaroundMinutes),
        p90: formatTurnaround(figures.p90TurnaroundMinutes),
        rate: formatOnTimeRate(figures.onTimeRate),
      }),
  );
}
