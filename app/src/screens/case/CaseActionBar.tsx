import { useNavigation } from '@react-navigation/native';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Row } from '../../components/Layout.tsx';
import { spacing } from '../../constants/tokens.ts';
import { useIsTablet } from '../../utils/useLayout.ts';
import { useReportAction } from './useReportAction.ts';

/** The viewer, and the member's next step towards the report. */
export function CaseActionBar({ caseDetail }: { caseDetail: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportAction = useReportAction(caseDetail);
  const buttonStyle = useIsTablet() ? styles.tabletButton : styles.phoneButton;
  return (
    <Row align="stretch" justify="flex-end">
      <Button
        variant={reportAction ? 'secondary' : 'primary'}
        label={t('case.openViewer')}
        style={buttonStyle}
        onPress={() => navigation.navigate('Viewer', { caseId: caseDetail.id })}
      />
      {reportAction && <Button style={buttonStyle} {...reportAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  phoneButton: { flex: 1, paddingHorizontal: spacing.sm },
  tabletButton: { minWidth: 240 },
});
