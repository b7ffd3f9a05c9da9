import type { PatientListItem } from '@sagitta/core/patients/schemas.ts';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePatientsQuery } from '../../services/patientService.ts';
import { useDebouncedValue } from '../../utils/useDebouncedValue.ts';
import { useIsDesktop } from '../../utils/useLayout.ts';
import { SearchField } from '../fields/SearchField.tsx';
import { Column } from '../Layout.tsx';
import { EmptyState } from '../states/EmptyState.tsx';
import { QueryContent } from '../states/QueryContent.tsx';
import { CardSkeletons } from '../states/Skeleton.tsx';
import { Text } from '../Text.tsx';
import { PatientRow } from './PatientRow.tsx';

const OPTION_COUNT = 5;

export interface PatientOptionsProps {
  /** Offers only the patients of this location. */
  locationId?: string;
  onChange: (patient: PatientListItem) => void;
}

/** A search field above the patients that it finds. */
export function PatientOptions({
  locationId,
  onChange,
  initialQuery = '',
  excludedId,
}: PatientOptionsProps & {
  initialQuery?: string;
  excludedId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const [text, setText] = useState(initialQuery);
  const query = useDebouncedValue(text);
  const patientsQuery = usePatientsQuery(
    { query, locationId: locationId || undefined },
    OPTION_COUNT,
  );
  const options = patientsQuery.data?.filter(({ id }) => id !== excludedId);
  return (
    <Column gap="sm" style={styles.options}>
      <SearchField
        label={t('patients.search')}
        value={text}
        onChangeText={setText}
        autoFocus={isDesktop}
      />
      <QueryContent
        query={{ ...patientsQuery, data: options }}
        skeleton={<CardSkeletons count={4} />}>
        {(patients) =>
          patients.length === 0 ? (
            <EmptyState
              icon={SearchX}
              message={t(
                query ? 'patients.noMatches' : 'patients.noneAtLocation',
              )}
            />
          ) : (
            patients.map((patient) => (
              <PatientRow
                key={patient.id}
                patient={patient}
                onPress={() => onChange(patient)}
              />
            ))
          )
        }
      </QueryContent>
      {patientsQuery.hasNextPage && (
        <Text variant="caption" color="secondary" align="center">
          {t('common.searchForMore')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { minHeight: 420 },
});
