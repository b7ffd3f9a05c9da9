import { useNavigation, usePreventRemove } from '@react-navigation/native';
import i18next from 'i18next';
import { useEffect, useRef } from 'react';
import { blockPageUnload } from '../../services/platform/blockPageUnload';
import { requestConfirmation } from '../../store/confirmationStore.ts';

let changedFormCount = 0;

/** For an action that unmounts every screen without navigating, such as a change of tenant. */
export function hasUnsavedChanges(): boolean {
  return changedFormCount > 0;
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18next.t('unsavedChanges.title'),
    message: i18next.t('unsavedChanges.message'),
    confirmLabel: i18next.t('unsavedChanges.discard'),
    cancelLabel: i18next.t('unsavedChanges.keepEditing'),
    isDestructive: true,
  });
}

/**
 * Asks before the screen is left with unsaved changes. Returns a function that
 * turns the guard off, to be called between a successful save and navigating.
 */
export function useUnsavedChangesGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);
  usePreventRemove(hasChanges, ({ data }) => {
    if (isReleasedRef.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
  useEffect(() => {
    if (!hasChanges) return undefined;
    changedFormCount++;
    const unblockPageUnload = blockPageUnload();
    return () => {
      changedFormCount--;
      unblockPageUnload();
    };
  }, [hasChanges]);
  return () => {
    isReleasedRef.current = true;
  };
}

/** Returns a dialog's dismiss action, which asks first if its form has changes. */
export function useGuardedDismiss(
  hasChanges: boolean,
  onDismiss: () => void,
): () => void {
  useEffect(() => (hasChanges ? blockPageUnload() : undefined), [hasChanges]);
  async function dismissDialog(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) onDismiss();
  }
  return () => void dismissDialog();
}
