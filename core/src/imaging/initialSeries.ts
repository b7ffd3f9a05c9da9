import type { Series } from './series.ts';

/** The first item that meets the earliest criteria. */
export function findBestMatch<Item>(
  items: Item[],
  getCriteria: (item: Item) => boolean[],
): Item | undefined {
  const scores = items.map((item) =>
    getCriteria(item).reduce((score, isMet) => score * 2 + Number(isMet), 0),
  );
  return items[scores.indexOf(Math.max(...scores))];
}

/** The series that a viewer opens on. `modality` is the case's. */
export function findInitialSeries<Item extends Series>(
  seriesList: Item[],
  modality: string,
): Item | undefined {
  return findBestMatch(seriesList, (series) => [
    series.frameCount > 0,
    series.kind === 'diagnostic',
    series.modality === modality,
  ]);
}
