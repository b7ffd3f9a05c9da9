import { useNavigation } from '@react-navigation/native';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Column } from '../../components/Layout.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { Text } from '../../components/Text.tsx';
import { useOpenSection } from '../../navigation/sections.ts';
import { useVisitsQuery } from '../../services/visitService.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';

const VISIT_COUNT = 6;

interface VisitPickerSheetProps {
  locationId: string | undefined;
  onDismiss: () => void;
}

/** Starts an invoice for one of the latest visits. */
export function VisitPickerSheet({
  locationId,
  onDismiss,
}: VisitPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const visitsQuery = useVisitsQuery(locationId);
  return (
    <Sheet title={t('billing.chooseVisit')} onDismiss={onDismiss}>
      <QueryContent query={visitsQuery} skeleton={<CardSkeletons count={3} />}>
        {(visits) => (
          <Column gap="sm">
            {visits.length === 0 && (
              <Text color="secondary">{t('billing.noVisits')}</Text>
            )}
            {visits.slice(0, VISIT_COUNT).map((visit) => (
              <ListRow
                key={visit.id}
                title={formatPatientName(visit.patient)}
                caption={joinLabels(
                  visit.patient.mrn,
                  formatDateTime(visit.date, visit.locationTimezone),
                )}
                onPress={() => {
                  onDismiss();
                  navigation.navigate('InvoiceForm', { visitId: visit.id });
                }}
              />
            ))}
          </Column>
        )}
      </QueryContent>
      <Button
        isCompact
        variant="secondary"
        label={t('billing.allVisits')}
        onPress={() => {
          onDismiss();
          openSection('Visits');
        }}
      />
    </Sheet>
  );
}
