import type {
  LocationReception,
  Receiver,
} from '@sagitta/core/reception/schemas.ts';
import i18next from 'i18next';
import { useUpdateReceiverMutation } from '../../../services/receptionService.ts';
import { showSuccessToast } from '../../../utils/toasts.ts';

export type ReceiverProps = Pick<LocationReception, 'locationId' | 'receiver'>;

export const AE_TITLE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoFocus: true,
  enterKeyHint: 'next',
} as const;

/** Returns a function that saves changes to `receiver`. It rejects if `receiver` is out of date. */
export function useSaveReceiver({
  locationId,
  receiver,
}: ReceiverProps): (changes: Partial<Receiver>) => Promise<void> {
  const updateMutation = useUpdateReceiverMutation();
  return async (changes) => {
    await updateMutation.mutateAsync({
      params: { id: locationId },
      body: { ...receiver, ...changes },
    });
    showSuccessToast(i18next.t('reception.orthanc.saved'));
  };
}
