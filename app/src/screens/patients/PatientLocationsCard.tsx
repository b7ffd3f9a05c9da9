import { useNavigation } from '@react-navigation/native';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import type { Patient } from '@sagitta/core/patients/schemas.ts';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { OptionSheet } from '../../components/OptionSheet.tsx';
import { Text } from '../../components/Text.tsx';
import {
  useLinkPatientMutation,
  useUnlinkPatientMutation,
} from '../../services/patientService.ts';
import { useLocationsQuery } from '../../services/tenantService.ts';
import { requestConfirmation } from '../../store/confirmationStore.ts';
import { usePermission } from '../../store/memberContext.ts';
import { buildPatientValues } from '../../components/patients/patientValues.ts';

/** For a member with several locations: where the patient is registered, and under which ID. */
export function PatientLocationsCard({
  patient,
}: {
  patient: Patient;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canLink = usePermission('patients:link');
  const linkMutation = useLinkPatientMutation();
  const unlinkMutation = useUnlinkPatientMutation();
  const [isChoosing, setIsChoosing] = useState(false);
  const locations = useLocationsQuery().data?.items ?? [];
  if (locations.length < 2) return null;
  const linkOptions = locations
    .filter(({ id }) => !patient.locationIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));

  async function confirmAndLinkPatient(locationId: string): Promise<void> {
    const location = locations.find(({ id }) => id === locationId)?.name;
    const isConfirmed = await requestConfirmation({
      title: t('patients.linkTitle', { location }),
      message: t('patients.linkMessage', { name: formatPatientName(patient) }),
      confirmLabel: t('patients.linkConfirm'),
    });
    if (isConfirmed) {
      linkMutation.mutate({ params: { id: patient.id }, body: { locationId } });
    }
  }

  async function confirmAndUnlinkPatient(
    locationId: string,
    location: string,
  ): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('patients.unlinkTitle', { location }),
      message: t('patients.unlinkMessage', {
        name: formatPatientName(patient),
      }),
      confirmLabel: t('patients.unlinkConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      unlinkMutation.mutate({ params: { id: patient.id, locationId } });
    }
  }

  return (
    <Card title={t('patients.locations')}>
      {locations
        .filter(({ id }) => patient.locationIds.includes(id))
        .map(({ id: locationId, name }) => (
          <Row key={locationId}>
            <Column grows>
              <Text>{name}</Text>
              <Text variant="caption" color="secondary">
                {buildPatientValues(patient, locationId).externalId ||
                  t('patients.noExternalId')}
              </Text>
            </Column>
            <IconButton
              isPlain
              icon={Pencil}
              label={t('patients.editExternalId', { location: name })}
              onPress={() =>
                navigation.navigate('PatientForm', {
                  patientId: patient.id,
                  locationId,
                })
              }
            />
            {canLink && patient.locationIds.length > 1 && (
              <IconButton
                isPlain
                icon={Unlink}
                label={t('patients.unlink', { location: name })}
                onPress={() => void confirmAndUnlinkPatient(locationId, name)}
              />
            )}
          </Row>
        ))}
      {canLink && linkOptions.length > 0 && (
        <Button
          isCompact
          variant="secondary"
          icon={Link}
          label={t('patients.link')}
          isBusy={linkMutation.isPending}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <OptionSheet
          title={t('patients.link')}
          options={linkOptions}
          onSelect={(locationId) => void confirmAndLinkPatient(locationId)}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
}
