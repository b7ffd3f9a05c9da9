import {
  parseInvitationUrl,
  type InvitationTarget,
} from '@sagitta/core/tenants/invitationPath.ts';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import {
  getRequestedUrl,
  resetLocation,
} from '../../services/platform/location';

/** Calls `onOpen` for an invitation's link that started the app or arrives later. */
export function useInvitationLink(
  onOpen: ((target: InvitationTarget) => void) | undefined,
): void {
  useEffect(() => {
    const openUrl = (url: string | null): void => {
      const target = parseInvitationUrl(url ?? '');
      if (!target) return;
      // A bookmark would otherwise keep opening the registration form.
      resetLocation();
      onOpen?.(target);
    };
    void getRequestedUrl().then(openUrl);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      openUrl(url),
    );
    return () => subscription.remove();
  }, [onOpen]);
}
