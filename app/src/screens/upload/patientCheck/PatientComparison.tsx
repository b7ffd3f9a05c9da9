import type { DicomPatient } from '@sagitta/core/dicom/header.ts';
import {
  DEMOGRAPHIC_FIELDS,
  type DemographicField,
  type PatientRecord,
} from '@sagitta/core/uploads/demographics.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/Layout.tsx';
import { Text } from '../../../components/Text.tsx';
import { useTheme } from '../../../constants/theme.ts';
import { radii, spacing } from '../../../constants/tokens.ts';
import { joinLabels } from '../../../utils/caseLabels.ts';
import {
  formatFileDemographics,
  formatRecordDemographics,
} from './demographicLabels.ts';

interface PatientComparisonProps {
  filePatient: DicomPatient;
  record: PatientRecord;
  mismatchedFields: DemographicField[];
}

/** What the files say beside what the record says. */
export function PatientComparison({
  filePatient,
  record,
  mismatchedFields,
}: PatientComparisonProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const columns = [
    formatFileDemographics(filePatient),
    formatRecordDemographics(record),
  ];
  const headings = [
    t('upload.mismatch.inFiles'),
    t('upload.mismatch.inRecord'),
  ];
  return (
    <Column gap="xs">
      <Row aria-hidden style={styles.headings}>
        {headings.map((heading) => (
          <Text
            key={heading}
            variant="overline"
            color="secondary"
            style={styles.cell}>
            {heading}
          </Text>
        ))}
      </Row>
      {DEMOGRAPHIC_FIELDS.map((field) => {
        const isMismatched = mismatchedFields.includes(field);
        const label = joinLabels(
          t(`patientFields.${field}`),
          isMismatched && t('upload.mismatch.different'),
        );
        const texts = columns.map((values) => values[field]);
        return (
          <Column
            key={field}
            accessible
            role="group"
            aria-label={[
              label,
              ...texts.map((text, index) => `${headings[index]}: ${text}`),
            ].join('. ')}
            style={[
              styles.field,
              isMismatched && { backgroundColor: theme.tints.warning },
            ]}>
            <Text
              variant="small"
              color={isMismatched ? 'warning' : 'secondary'}>
              {label}
            </Text>
            <Row align="flex-start">
              {texts.map((text, index) => (
                <Text
                  key={index}
                  variant={isMismatched ? 'bodyStrong' : 'body'}
                  style={styles.cell}>
                  {text}
                </Text>
              ))}
            </Row>
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  headings: { paddingHorizontal: spacing.sm },
  field: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.sm,
  },
  cell: { flex: 1, minWidth: 0 },
});
