import { MODALITIES, type Modality } from '@sagitta/core/cases/schemas.ts';
import i18next from 'i18next';
import type { Option } from '../OptionSheet.tsx';

export function listModalityOptions(): Option<Modality>[] {
  return MODALITIES.map((value) => ({
    value,
    label: i18next.t(`modality.${value}`),
  }));
}
