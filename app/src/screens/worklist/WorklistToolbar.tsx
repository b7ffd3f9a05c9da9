import type { WorklistFilter } from '@sagitta/core/cases/schemas.ts';
import { hashKey } from '@tanstack/react-query';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/fields/SearchField.tsx';
import { FilterTabs } from '../../components/FilterTabs.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { usePermission } from '../../store/memberContext.ts';
import {
  replaceWorklistFilter,
  updateWorklistFilter,
  useWorklistFilter,
} from '../../store/worklistFilterStore.ts';
import { ActiveFilters } from './ActiveFilters.tsx';
import { WorklistFilterSheet } from './WorklistFilterSheet.tsx';

const VIEWS = {
  open: {},
  mine: { isMine: true },
  unassigned: { statuses: ['unassigned'] },
  awaitingFinal: { statuses: ['preliminary'] },
  overdue: { isOverdue: true },
  final: { statuses: ['final'] },
  newImages: { statuses: ['final'], hasUnacknowledgedImages: true },
} satisfies Record<string, WorklistFilter>;

type ViewName = keyof typeof VIEWS;

export function WorklistToolbar(): ReactNode {
  const { t } = useTranslation();
  const canClaim = usePermission('cases:claim');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { query, modality, locationId, ...viewFilter } = useWorklistFilter();
  const viewNames = (Object.keys(VIEWS) as ViewName[]).filter(
    (name) => canClaim || name !== 'mine',
  );
  const activeView = viewNames.find(
    (name) => hashKey([VIEWS[name]]) === hashKey([viewFilter]),
  );
  return (
    <>
      <Row gap="xs">
        <Column grows>
          <SearchField
            label={t('worklist.search')}
            value={query ?? ''}
            onChangeText={(text) =>
              updateWorklistFilter({ query: text || undefined })
            }
          />
        </Column>
        <IconButton
          icon={SlidersHorizontal}
          label={t('worklist.filters')}
          isActive={Boolean(modality ?? locationId) || !activeView}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <FilterTabs
        label={t('caseFields.status')}
        options={viewNames.map((value) => ({
          value,
          label: t(`worklist.views.${value}`),
        }))}
        value={activeView}
        onChange={(name) =>
          replaceWorklistFilter({ query, modality, locationId, ...VIEWS[name] })
        }
      />
      <ActiveFilters
        filter={{ modality, locationId, ...(!activeView && viewFilter) }}
      />
      {isSheetOpen && (
        <WorklistFilterSheet onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
