import { useNavigation } from '@react-navigation/native';
import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import PanelRight from 'lucide-react-native/icons/panel-right';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.tsx';
import { Row } from '../../components/Layout.tsx';
import type { TableDefinition } from '../../components/lists/Table.tsx';
import { MIN_TOUCH_SIZE } from '../../constants/tokens.ts';
import { usePermission } from '../../store/memberContext.ts';
import { useIsWorkspace } from '../../utils/useLayout.ts';
import { preloadCase } from '../case/preloadCase.ts';
import type { CaseActions } from './actions/useCaseActions.tsx';
import { CaseCheckbox } from './CaseCheckbox.tsx';
import { CaseRowButtons } from './CaseRowButtons.tsx';
import { useCaseColumns } from './useCaseColumns.tsx';
import type { CaseSelection } from './useCaseSelection.ts';

const CLAIM_BUTTON_WIDTH = 96;

interface CaseTableOptions {
  caseActions: CaseActions;
  selection?: CaseSelection;
  /** The case in the detail pane. */
  paneCaseId?: string;
  onPreview?: (caseId: string | undefined) => void;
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
  const canPreview = isWide && onPreview !== undefined;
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
      (hasRowButtons ? buttonsWidth : 0) + (canPreview ? MIN_TOUCH_SIZE : 0),
    renderAction: (item) => (
      <Row gap={undefined}>
        {hasRowButtons && (
          <CaseRowButtons
            caseSummary={item}
            caseActions={caseActions}
            variant="text"
          />
        )}
        {canPreview && (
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
