import { create } from 'zustand';
import { subscribeToScopeChange } from './sessionStore.ts';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const useConfirmationStore = create<{
  pending: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}>()(() => ({ pending: null }));

function cancelConfirmation(): void {
  useConfirmationStore.getState().pending?.resolve(false);
}

subscribeToScopeChange(cancelConfirmation);

/** Asks a yes-or-no question in a dialog. */
export function requestConfirmation(
  confirmation: Confirmation,
): Promise<boolean> {
  cancelConfirmation();
  return new Promise((resolve) => {
    useConfirmationStore.setState({
      pending: {
        ...confirmation,
        resolve(isConfirmed) {
          useConfirmationStore.setState({ pending: null });
          resolve(isConfirmed);
        },
      },
    });
  });
}
