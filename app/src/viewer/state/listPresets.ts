import type { FrameInfo } from '@sagitta/core/imaging/frameInfo.ts';
import type { Voi } from '@sagitta/core/imaging/lookupTable.ts';
import type { TFunction } from 'i18next';
import { CT_PRESET_NAMES, CT_PRESETS, hasHounsfieldUnits } from './windows.ts';

export interface Preset {
  /** Null is each frame's default. */
  voi: Voi | null;
  label: string;
}

/** The default, the file's other windows and, for Hounsfield units, the CT presets. */
export function listPresets(t: TFunction, info: FrameInfo | null): Preset[] {
  const fileVois = info ? [...info.windows, ...info.voiLuts].slice(1) : [];
  return [
    { voi: null, label: t('viewer.presets.default') },
    ...fileVois.map((voi, index) => ({
      voi,
      label: voi.label ?? t('viewer.presets.file', { number: index + 2 }),
    })),
    ...(info && hasHounsfieldUnits(info) ? CT_PRESET_NAMES : []).map(
      (name) => ({
        voi: CT_PRESETS[name],
        label: t(`viewer.presets.${name}`),
      }),
    ),
  ];
}
