import { useNavigation } from '@react-navigation/native';
import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import PanelRight from 'lucide-react-native/icons/panel-right';
import { useTranslation } from 'react-i18next';
import {
  CaseStatusChip,
  PriorityChip,
} from '../../components/cases/CaseChips.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { CaptionedCell } from '../../components/lists/CaptionedCell.tsx';
import type {
  TableColumn,
  TableDefinition,
} from '../../components/lists/Table.tsx';
import { Text } from '../../components/Text.tsx';
import { MIN_TOUCH_SIZE } from '../../constants/tokens.ts';
import { usePermission } from '../../store/memberContext.ts';
import {
  formatPatientReference,
  formatStudyName,
} from '../../utils/caseLabels.ts';
import { useIsWorkspace } from '../../utils/useLayout.ts';
import { preloadCase } from '../case/preloadCase.ts';
import { UnreadMessageCount } from '../chat/UnreadMessageCount.tsx';
import type { CaseActions } from './actions/useCaseActions.tsx';
import { CaseAge } from './CaseAge.tsx';
import { CaseCheckbox } from './CaseCheckbox.tsx';
import { CaseDeadline } from './CaseDeadline.tsx';
import { CaseRowButtons } from './CaseRowButtons.tsx';
import type { CaseSelection } from './useCaseSelection.ts';

const CLAIM_BUTTON_WIDTH = 96;

interface CaseTableOptions {
  caseActions: CaseActions;
  selection: CaseSelection | undefined;
  /** The case in the detail pane. */
  paneCaseId: string | undefined;
  onPreview: (caseId: string | undefined) => void;
}

export function useCaseTable({
  caseActions,
  selection,
  paneCaseId,
  onPreview,
}: CaseTableOptions): TableDefinition<CaseSummary> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWorkspace();
  const canClaim = usePermission('cases:claim');
  const canWrite = usePermission('cases:write');
  // An open pane has the buttons of its case.
  const hasRowButtons = paneCaseId === undefined;
  const buttonsWidth =
    (canClaim ? CLAIM_BUTTON_WIDTH : 0) + (canWrite ? MIN_TOUCH_SIZE : 0);
  return {
    columns: useCaseColumns(!isWide || paneCaseId !== undefined),
    onRowPress: ({ id }) => {
      // Rendering the screen would delay the request.
      preloadCase(id);
      navigation.navigate('Case', { caseId: id });
    },
    isRowSelected: ({ id }) =>
      id === paneCaseId || Boolean(selection?.isSelected(id)),
    renderCheckbox:
      selection &&
      ((item) => <CaseCheckbox caseSummary={item} selection={selection} />),
    actionWidth:
      (hasRowButtons ? buttonsWidth : 0) + (isWide ? MIN_TOUCH_SIZE : 0),
    renderAction: (item) => (
      <Row gap={undefined}>
        {hasRowButtons && (
          <CaseRowButtons
            caseSummary={item}
            caseActions={caseActions}
            variant="text"
          />
        )}
        {isWide && (
          <IconButton
            isPlain
            icon={PanelRight}
            label={t('worklist.preview')}
            isActive={item.id === paneCaseId}
            onPress={() =>
              onPreview(item.id === paneCaseId ? undefined : item.id)
            }
          />
        )}
      </Row>
    ),
  };
}

/** A narrow table has the same contents, in cells of two lines. */
function useCaseColumns(isNarrow: boolean): TableColumn<CaseSummary>[] {
  const { t } = useTranslation();
  const narrowColumns: TableColumn<CaseSummary>[] = [
    {
      title: t('caseFields.location'),
      flex: 1.3,
      renderCell: (item) => (
        <CaptionedCell
          showsFullText
          title={item.locationName}
          caption={item.assigneeName}
        />
      ),
    },
    {
      title: t('caseFields.sinceUpload'),
      width: 172,
      renderCell: (item) => (
        <Column grows>
          <CaseAge caseSummary={item} />
          <CaseDeadline caseSummary={item} />
        </Column>
      ),
    },
  ];
  const wideColumns: TableColumn<CaseSummary>[] = [
    {
      title: t('caseFields.location'),
      renderCell: (item) => <Text variant="caption">{item.locationName}</Text>,
    },
    {
      title: t('caseFields.sinceUpload'),
      width: 120,
      renderCell: (item) => <CaseAge caseSummary={item} />,
    },
    {
      title: t('worklist.deadline'),
      width: 172,
      renderCell: (item) => <CaseDeadline caseSummary={item} />,
    },
    {
      title: t('caseFields.assignee'),
      renderCell: (item) => <Text variant="caption">{item.assigneeName}</Text>,
    },
  ];
  return [
    {
      title: t('caseFields.priority'),
      width: 72,
      renderCell: ({ priority }) => <PriorityChip priority={priority} />,
    },
    {
      title: t('caseFields.study'),
      flex: 1.3,
      renderCell: (item) => (
        <CaptionedCell
          showsFullText
          title={formatStudyName(item)}
          caption={formatPatientReference(item.patient)}
        />
      ),
    },
    ...(isNarrow ? narrowColumns : wideColumns),
    {
      title: t('caseFields.status'),
      renderCell: (item) => (
        <Row grows wraps gap="xs">
          <CaseStatusChip caseState={item} />
          <UnreadMessageCount caseId={item.id} />
        </Row>
      ),
    },
  ];
}
