import Server from 'lucide-react-native/icons/server';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../components/forms/FormFields.tsx';
import { useZodForm } from '../../components/forms/useZodForm.ts';
import { useServerUrl } from '../../services/platform/serverUrl';
import {
  changeServer,
  checkServer,
} from '../../services/serverSetting/changeServer.ts';
import {
  createServerAddressSchema,
  formatServerUrl,
} from '../../services/serverSetting/serverAddress.ts';
import { AuthLayout } from './AuthLayout.tsx';
import { BackToSignInButton } from './BackToSignInButton.tsx';
import { SubmitButton } from './SubmitButton.tsx';
import { useAccountSubmit } from './useAccountSubmit.ts';

const formSchema = z.object({ address: createServerAddressSchema(__DEV__) });

export function ServerScreen({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const currentUrl = useServerUrl();
  const form = useZodForm(formSchema, {
    address: formatServerUrl(currentUrl ?? ''),
  });
  const isMountedRef = useRef(true);
  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);
  const submission = useAccountSubmit(form, async ({ address }) => {
    await checkServer(address);
    // The user has gone back, and may be signing in to the current server.
    if (!isMountedRef.current) return;
    await changeServer(address);
    onBack();
  });
  return (
    <AuthLayout
      isCompact={currentUrl !== null}
      title={t(currentUrl ? 'server.change' : 'server.connectTitle')}
      subtitle={t(
        currentUrl ? 'server.changeSubtitle' : 'server.connectSubtitle',
      )}>
      <FormTextField
        control={form.control}
        name="address"
        label={t('server.address')}
        hint={t('server.addressHint')}
        placeholder={t('server.addressExample')}
        icon={Server}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('server.connect')} {...submission} />
      {currentUrl !== null && <BackToSignInButton onPress={onBack} />}
    </AuthLayout>
  );
}
