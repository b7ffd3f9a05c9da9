import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import type {
  Patient,
  PatientSummary,
} from '@sagitta/core/patients/schemas.ts';
import {
  useEffect,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OrderFields } from '../../../components/cases/OrderFields.tsx';
import { FormLocationField } from '../../../components/fields/LocationField.tsx';
import { Column } from '../../../components/Layout.tsx';
import { PatientField } from '../../../components/patients/PatientField.tsx';
import { PatientIdentityFields } from '../../../components/patients/PatientFields.tsx';
import { Section } from '../../../components/Section.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../../components/states/Skeleton.tsx';
import { Text } from '../../../components/Text.tsx';
import {
  useIsMrnPending,
  useStudyMatchesQuery,
} from '../../../services/uploadService.ts';
import {
  findDefaultDestination,
  listDestinations,
} from '../../../upload/selection/destinations.ts';
import type { SelectedStudy } from '../../../upload/selection/groupStudies.ts';
import { DestinationCard, DestinationNotes } from './DestinationCard.tsx';
import { useStudyForms } from './useStudyForms.ts';

export interface DestinationHandle {
  hasEdits?: boolean;
  /** Finds or creates the study's case. Undefined if the user has something to correct first. */
  resolveCase: () => Promise<CaseSummary | undefined>;
}

export interface DestinationProps {
  ref: Ref<DestinationHandle>;
  study: SelectedStudy;
  /** Reports whether a destination is chosen. */
  onReadyChange: (isReady: boolean) => void;
}

/** Chooses an open order, a patient or a new patient for a study, and takes the order's details. */
export function StudyForm({
  ref,
  study,
  onReadyChange,
  initialPatient,
}: DestinationProps & { initialPatient?: Patient }): ReactNode {
  const { t } = useTranslation();
  const { patientForm, orderForm, hasEdits, submitForms } =
    useStudyForms(study);
  const locationId = useWatch({
    control: patientForm.control,
    name: 'locationId',
  });
  const matchesQuery = useStudyMatchesQuery(study, locationId);
  const isMrnPending = useIsMrnPending(locationId);
  const [chosenKey, setChosenKey] = useState<string>();
  const [otherPatient, setOtherPatient] = useState<PatientSummary | undefined>(
    initialPatient,
  );

  const destinations = matchesQuery.data
    ? listDestinations(study, matchesQuery.data, otherPatient)
    : [];
  const destination =
    destinations.find(({ key }) => key === chosenKey) ??
    findDefaultDestination(study, destinations, initialPatient?.id);
  const isReady =
    destination?.kind === 'newPatient'
      ? !isMrnPending
      : destination?.patient !== undefined;

  useEffect(() => onReadyChange(isReady), [isReady, onReadyChange]);
  useImperativeHandle(ref, () => ({
    hasEdits,
    resolveCase: async () =>
      destination?.caseSummary ?? submitForms(destination?.patient?.id),
  }));

  function chooseOtherPatient(patient: PatientSummary): void {
    setOtherPatient(patient);
    setChosenKey('otherPatient');
  }

  return (
    <>
      <FormLocationField
        form={patientForm}
        name="locationId"
        locationIds={initialPatient?.locationIds}
      />
      {Boolean(locationId) && (
        <Section title={t('upload.destination')}>
          {matchesQuery.data && !destination && (
            <Text color="secondary">{t('upload.chooseDestination')}</Text>
          )}
          <QueryContent
            query={matchesQuery}
            skeleton={<CardSkeletons count={2} minHeight={80} />}>
            {() => (
              <Column
                gap="sm"
                role="radiogroup"
                aria-label={t('upload.destination')}>
                {destinations.map((option) => (
                  <DestinationCard
                    key={option.key}
                    destination={option}
                    isSelected={option === destination}
                    onPress={() => setChosenKey(option.key)}
                  />
                ))}
              </Column>
            )}
          </QueryContent>
        </Section>
      )}
      {destination?.kind === 'otherPatient' && (
        <PatientField
          value={otherPatient}
          locationId={locationId}
          onChange={chooseOtherPatient}
        />
      )}
      {destination && <DestinationNotes destination={destination} />}
      {destination?.kind === 'newPatient' && (
        <Section title={t('upload.patientSection')}>
          <PatientIdentityFields
            form={patientForm}
            onDuplicatePress={chooseOtherPatient}
          />
        </Section>
      )}
      {destination && !destination.caseSummary && (
        <Section title={t('upload.orderSection')}>
          <OrderFields control={orderForm.control} locationId={locationId} />
        </Section>
      )}
    </>
  );
}
