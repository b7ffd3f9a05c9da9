import i18next from 'i18next';
import type { TranslateText } from '../viewer/Viewer.ts';

export const translateOverlayText: TranslateText = (name, values) => {
  const key: string = `viewer.overlay.${name}`;
  return i18next.t(key, { replace: values, defaultValue: name });
};
