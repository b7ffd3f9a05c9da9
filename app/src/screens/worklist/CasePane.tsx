import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { DetailPane } from '../../components/screen/DetailPane.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { spacing } from '../../constants/tokens.ts';
import { getVisibleData } from '../../services/api/getVisibleData.ts';
import { useCaseQuery } from '../../services/caseService.ts';
import { formatCaseReference } from '../../utils/caseLabels.ts';
import { HistoryCard, PatientCard, StudyCard } from '../case/CaseCards.tsx';
import { CaseStateChips } from '../case/CaseStateChips.tsx';
import type { CaseActions } from './actions/useCaseActions.tsx';
import { CaseReasons } from './CaseReasons.tsx';
import { CaseRowButtons } from './CaseRowButtons.tsx';

interface CasePaneProps {
  caseId: string;
  caseActions: CaseActions;
  onClose: () => void;
}

export function CasePane({
  caseId,
  caseActions,
  onClose,
}: CasePaneProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caseQuery = useCaseQuery(caseId);
  const visibleCase = getVisibleData(caseQuery);
  return (
    <DetailPane
      label={t('worklist.preview')}
      title={visibleCase && formatCaseReference(visibleCase)}
      icon={ScanLine}
      width={380}
      onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <QueryContent
          query={caseQuery}
          skeleton={<CardSkeletons count={3} minHeight={120} />}>
          {(caseDetail) => (
            <>
              <CaseStateChips caseDetail={caseDetail} />
              <Row>
                <Column grows>
                  <Button
                    isCompact
                    variant="secondary"
                    label={t('worklist.openCase')}
                    onPress={() => navigation.navigate('Case', { caseId })}
                  />
                </Column>
                <CaseRowButtons
                  caseSummary={caseDetail}
                  caseActions={caseActions}
                />
              </Row>
              <CaseReasons caseDetail={caseDetail} />
              <HistoryCard caseDetail={caseDetail} />
              <StudyCard caseDetail={caseDetail} />
              <PatientCard caseDetail={caseDetail} />
            </>
          )}
        </QueryContent>
      </ScrollView>
    </DetailPane>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.xl,
    paddingTop: spacing.xs,
  },
});
