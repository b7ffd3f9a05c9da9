import { AUDIT_ACTIONS } from '@sagitta/core/audit/actions.ts';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DateField } from '../../../components/fields/DateField.tsx';
import { SelectField } from '../../../components/fields/SelectField.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { PatientField } from '../../../components/patients/PatientField.tsx';
import { spacing } from '../../../constants/tokens.ts';
import { useMembershipsQuery } from '../../../services/adminService.ts';
import { getValidationMessage } from '../../../utils/errorMessages.ts';
import {
  DATE_NAMES,
  validateDate,
  type AuditFilterValues,
  type DateName,
} from './auditFilterValues.ts';
import { formatAction } from './auditLabels.ts';

interface AuditFilterFieldsProps {
  values: AuditFilterValues;
  onChange: (values: AuditFilterValues) => void;
}

/** As many fields in a row as fit. */
export function AuditFilterFields({
  values,
  onChange,
}: AuditFilterFieldsProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [focusedName, setFocusedName] = useState<DateName>();
  const memberships = useMembershipsQuery().data ?? [];
  const anyOption = { value: undefined, label: t('common.all') };
  const collator = new Intl.Collator(i18n.language);
  const actionOptions = AUDIT_ACTIONS.map((value) => ({
    value,
    label: formatAction(value),
  })).sort((a, b) => collator.compare(a.label, b.label));
  return (
    <Row wraps gap="md" align="flex-start">
      <Column basis={220} style={styles.picker}>
        <SelectField
          label={t('audit.user')}
          value={values.userId}
          options={[
            { value: undefined, label: t('audit.anyone') },
            ...memberships.map(({ userId, displayName, email }) => ({
              value: userId,
              label: displayName,
              caption: email,
            })),
          ]}
          onChange={(userId) => onChange({ ...values, userId })}
        />
      </Column>
      <Row gap="xs" align="flex-end" basis={220} style={styles.picker}>
        <Column grows>
          <PatientField
            value={values.patient}
            placeholder={t('audit.anyPatient')}
            onChange={(patient) => onChange({ ...values, patient })}
          />
        </Column>
        {values.patient && (
          <Column style={styles.clearButton}>
            <IconButton
              icon={X}
              label={t('audit.clearPatient')}
              onPress={() => onChange({ ...values, patient: undefined })}
            />
          </Column>
        )}
      </Row>
      <Column basis={220} style={styles.picker}>
        <SelectField
          label={t('audit.action')}
          value={values.action}
          options={[anyOption, ...actionOptions]}
          onChange={(action) => onChange({ ...values, action })}
        />
      </Column>
      {DATE_NAMES.map((name) => {
        const code =
          name === focusedName ? undefined : validateDate(values, name);
        return (
          <Column key={name} basis={164}>
            <DateField
              label={t(`audit.${name}`)}
              hint={undefined}
              value={values[name] ?? ''}
              error={code && getValidationMessage(code)}
              onChange={(date) => onChange({ ...values, [name]: date })}
              onFocus={() => setFocusedName(name)}
              onBlur={() => setFocusedName(undefined)}
            />
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 4 },
  clearButton: { marginBottom: spacing.xs },
});
