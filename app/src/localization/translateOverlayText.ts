import i18next from 'i18next';
import { LRUCache } from 'lru-cache';
import type { TranslateText } from '../viewer/Viewer.ts';

/** The overlay asks for all its texts on every animation frame of a gesture. */
const texts = new LRUCache<string, string, () => string>({
  max: 2000,
  memoMethod: (_key, _staleText, { context: translate }) => translate(),
});

export const translateOverlayText: TranslateText = (name, values) => {
  const key: string = `viewer.overlay.${name}`;
  return texts.memo(JSON.stringify([i18next.language, name, values]), {
    context: () => i18next.t(key, { replace: values, defaultValue: name }),
  });
};
