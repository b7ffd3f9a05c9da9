import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SettingsGroup,
  SettingsRow,
} from '../../../components/SettingsGroup.tsx';
import { useOwnAvailability } from './useOwnAvailability.tsx';

/** The Settings screen's section. */
export function AvailabilityGroup(): ReactNode {
  const { t } = useTranslation();
  const availability = useOwnAvailability();
  if (!availability) return null;
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon={availability.icon}
          label={t('availability.title')}
          caption={availability.label}
          onPress={availability.openSheet}
        />
      </SettingsGroup>
      {availability.sheet}
    </>
  );
}
