import Download from 'lucide-react-native/icons/download';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, type ButtonProps } from '../../../components/Button.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { PagedList } from '../../../components/lists/PagedList.tsx';
import { FooterButton } from '../../../components/screen/FooterButton.tsx';
import { Screen } from '../../../components/screen/Screen.tsx';
import { Sheet } from '../../../components/Sheet.tsx';
import { EmptyState } from '../../../components/states/EmptyState.tsx';
import {
  useAuditEventsQuery,
  useAuditExportMutation,
} from '../../../services/auditService.ts';
import { getDeviceTimezone } from '../../../utils/getDeviceTimezone.ts';
import { useIsDesktop } from '../../../utils/useLayout.ts';
import { describeZone } from '../../../utils/zoneLabels.ts';
import { AuditEventRow } from './AuditEventRow.tsx';
import { AuditFilterFields } from './AuditFilterFields.tsx';
import {
  buildAuditFilter,
  DATE_NAMES,
  validateDate,
  type AuditFilterValues,
} from './auditFilterValues.ts';
import { useAuditTable } from './useAuditTable.tsx';

function hasInvalidDate(values: AuditFilterValues): boolean {
  return DATE_NAMES.some((name) => validateDate(values, name));
}

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const [timezone] = useState(getDeviceTimezone);
  const [values, setValues] = useState<AuditFilterValues>({});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filter = buildAuditFilter(values, timezone);
  const eventsQuery = useAuditEventsQuery(filter);
  const exportMutation = useAuditExportMutation(filter);
  const table = useAuditTable();
  const isFiltered = Object.values(values).some(Boolean);
  const clearAction = {
    label: t('common.clearFilters'),
    onPress: () => setValues({}),
  };
  const exportAction: ButtonProps = {
    isCompact: true,
    variant: 'secondary',
    icon: Download,
    label: t('audit.export'),
    disabled: hasInvalidDate(values),
    isBusy: exportMutation.isPending,
    onPress: () => exportMutation.mutate(),
  };

  return (
    <Screen
      title={t('audit.title')}
      subtitle={describeZone(timezone)}
      icon={ScrollText}
      width="full"
      scrolls={false}
      actions={
        isDesktop ? (
          <>
            {isFiltered && <Button isCompact variant="text" {...clearAction} />}
            <Button {...exportAction} />
          </>
        ) : (
          <IconButton
            icon={SlidersHorizontal}
            label={t('audit.filters')}
            isActive={isFiltered}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
      toolbar={
        isDesktop && <AuditFilterFields values={values} onChange={setValues} />
      }
      footer={!isDesktop && <FooterButton {...exportAction} />}>
      <PagedList
        label={t('audit.title')}
        query={eventsQuery}
        table={table}
        renderRow={(event) => <AuditEventRow event={event} />}
        emptyState={
          <EmptyState
            icon={SearchX}
            message={t('audit.noMatches')}
            action={!isDesktop && { variant: 'secondary', ...clearAction }}
          />
        }
      />
      {isSheetOpen && (
        <Sheet
          title={t('audit.filters')}
          onDismiss={() => setIsSheetOpen(false)}>
          <FilterDraft
            initialValues={values}
            onApply={(nextValues) => {
              setValues(nextValues);
              setIsSheetOpen(false);
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}

interface FilterDraftProps {
  initialValues: AuditFilterValues;
  onApply: (values: AuditFilterValues) => void;
}

function FilterDraft({ initialValues, onApply }: FilterDraftProps): ReactNode {
  const { t } = useTranslation();
  const [values, setValues] = useState(initialValues);
  return (
    <>
      <AuditFilterFields values={values} onChange={setValues} />
      <Button
        label={t('audit.showEvents')}
        // A date field shows its error once it loses the focus.
        onPress={() =>
          hasInvalidDate(values) ? Keyboard.dismiss() : onApply(values)
        }
      />
      <Button
        isCompact
        variant="text"
        label={t('common.clearFilters')}
        onPress={() => onApply({})}
      />
    </>
  );
}
