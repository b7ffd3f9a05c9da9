import { useNavigation } from '@react-navigation/native';
import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  CaseStatusChip,
  PriorityChip,
} from '../../components/cases/CaseChips.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { SwipeableRow } from '../../components/lists/SwipeableRow.tsx';
import { useTheme } from '../../constants/theme.ts';
import { formatCaseReference, joinLabels } from '../../utils/caseLabels.ts';
import { useIsTablet } from '../../utils/useLayout.ts';
import { UnreadMessageCount } from '../chat/UnreadMessageCount.tsx';
import type { CaseActions } from './actions/useCaseActions.tsx';
import { CaseAge } from './CaseAge.tsx';
import { CaseCheckbox } from './CaseCheckbox.tsx';
import { CaseDeadline } from './CaseDeadline.tsx';
import { CaseRowButtons } from './CaseRowButtons.tsx';
import type { CaseSelection } from './useCaseSelection.ts';

const LONG_PRESS_DELAY_MS = 400;

interface CaseRowProps {
  caseSummary: CaseSummary;
  caseActions: CaseActions;
  selection?: CaseSelection;
}

export function CaseRow({
  caseSummary,
  caseActions,
  selection,
}: CaseRowProps): ReactNode {
  const navigation = useNavigation();
  const theme = useTheme();
  const isTablet = useIsTablet();
  const { id, priority, locationName, assigneeName } = caseSummary;
  const isSelecting =
    selection !== undefined && selection.selectedCases.length > 0;
  const toggleCase = (): void => selection?.toggleCase(id);
  const swipeAction = caseActions
    .listActions(caseSummary)
    .find(({ name }) => name === 'assign');
  const row = (
    <ListRow
      showsFullText
      title={formatCaseReference(caseSummary)}
      caption={joinLabels(locationName, assigneeName)}
      style={selection?.isSelected(id) && { borderColor: theme.fills.accent }}
      onPress={
        isSelecting
          ? toggleCase
          : () => navigation.navigate('Case', { caseId: id })
      }
      onLongPress={selection && toggleCase}
      delayLongPress={LONG_PRESS_DELAY_MS}
      action={
        isSelecting ? (
          <CaseCheckbox caseSummary={caseSummary} selection={selection} />
        ) : (
          <CaseRowButtons
            caseSummary={caseSummary}
            caseActions={caseActions}
            variant="tinted"
          />
        )
      }>
      <Column style={[styles.details, isTablet && styles.inlineDetails]}>
        <Row wraps style={styles.chips}>
          <PriorityChip priority={priority} />
          <CaseStatusChip caseState={caseSummary} />
          <UnreadMessageCount caseId={id} />
        </Row>
        {caseSummary.uploadedAt !== null && (
          <Row wraps style={styles.times}>
            <CaseAge caseSummary={caseSummary} />
            <CaseDeadline caseSummary={caseSummary} />
          </Row>
        )}
      </Column>
    </ListRow>
  );
  return swipeAction ? (
    <SwipeableRow action={swipeAction}>{row}</SwipeableRow>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  details: { gap: 6, marginTop: 6 },
  inlineDetails: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  chips: { gap: 6 },
  times: { columnGap: 12, rowGap: 2 },
});
