import type { Series } from '@sagitta/core/imaging/series.ts';
import { t } from 'i18next';

/** Such as "Series 2 (US), Series 999 (Dose Report)". The link page uses it too. */
export function formatSeriesNames(
  seriesList: Pick<Series, 'seriesNumber' | 'description' | 'modality'>[],
): string {
  const names = seriesList.map(({ seriesNumber, description, modality }) => {
    const name = description || modality;
    return seriesNumber === null
      ? name
      : t('sharing.seriesName', { seriesNumber, name });
  });
  return names.join(', ');
}
