import type { Series } from '@sagitta/core/imaging/series.ts';
import { t } from 'i18next';

const MAX_NAME_COUNT = 4;

/** Such as "Series 2 (US), Series 999 (Dose Report)". `totalCount` is the study's number of series. */
export function formatSeriesNames(
  seriesList: Pick<Series, 'seriesNumber' | 'description' | 'modality'>[],
  totalCount: number,
): string {
  if (seriesList.length === totalCount) return t('sharing.allSeries');
  const names = seriesList.map(({ seriesNumber, description, modality }) => {
    const name = description || modality;
    return seriesNumber === null
      ? name
      : t('sharing.seriesName', { seriesNumber, name });
  });
  const text = names.slice(0, MAX_NAME_COUNT).join(', ');
  const otherCount = names.length - MAX_NAME_COUNT;
  return otherCount > 0
    ? t('sharing.moreSeries', { names: text, otherCount })
    : text;
}
