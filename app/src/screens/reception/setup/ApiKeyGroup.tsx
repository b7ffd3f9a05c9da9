import type {
  ApiKey,
  LocationReception,
} from '@sagitta/core/reception/schemas.ts';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton.tsx';
import {
  SettingsGroup,
  SettingsRow,
} from '../../../components/SettingsGroup.tsx';
import { useRevokeApiKeyMutation } from '../../../services/receptionService.ts';
import { requestConfirmation } from '../../../store/confirmationStore.ts';
import { formatDateTime } from '../../../utils/dateFormats.ts';
import { showSuccessToast } from '../../../utils/toasts.ts';
import { NewApiKeyDialog } from './NewApiKeyDialog.tsx';

export function ApiKeyGroup({
  locationId,
  apiKeys,
}: Pick<LocationReception, 'locationId' | 'apiKeys'>): ReactNode {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const revokeMutation = useRevokeApiKeyMutation();

  async function confirmRevocation({ id, name }: ApiKey): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('reception.keys.revokeTitle'),
      message: t('reception.keys.revokeMessage', { name }),
      confirmLabel: t('reception.keys.revokeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    revokeMutation.mutate(
      { params: { id } },
      { onSuccess: () => showSuccessToast(t('reception.keys.revoked')) },
    );
  }

  return (
    <>
      <SettingsGroup title={t('reception.keys.title')}>
        {apiKeys.map((apiKey) => (
          <SettingsRow
            key={apiKey.id}
            icon={KeyRound}
            label={apiKey.name}
            caption={`${apiKey.prefix}…\n${
              apiKey.lastUsedAt
                ? t('reception.keys.lastUsedAt', {
                    time: formatDateTime(apiKey.lastUsedAt),
                  })
                : t('reception.keys.unused')
            }`}>
            <IconButton
              isPlain
              icon={Trash}
              color="error"
              label={t('reception.keys.revoke', { name: apiKey.name })}
              onPress={() => void confirmRevocation(apiKey)}
            />
          </SettingsRow>
        ))}
        <SettingsRow
          icon={Plus}
          label={t('reception.keys.create')}
          caption={t('reception.keys.createCaption')}
          onPress={() => setIsCreating(true)}
        />
      </SettingsGroup>
      {isCreating && (
        <NewApiKeyDialog
          locationId={locationId}
          onDismiss={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
