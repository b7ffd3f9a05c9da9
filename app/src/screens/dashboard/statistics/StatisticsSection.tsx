import type {
  Statistics,
  StatisticsFilter,
  TurnaroundGroup,
} from '@sagitta/core/dashboard/schemas.ts';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/fields/SelectField.tsx';
import { FilterTabs } from '../../../components/FilterTabs.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { Section } from '../../../components/Section.tsx';
import { EmptyState } from '../../../components/states/EmptyState.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../../components/states/Skeleton.tsx';
import {
  useStatisticsCsvDownload,
  useStatisticsQuery,
} from '../../../services/dashboardService.ts';
import { formatTimestamp } from '../../../utils/dateFormats.ts';
import { getDeviceTimezone } from '../../../utils/getDeviceTimezone.ts';
import { StatisticsCard } from './StatisticsCard.tsx';

const DAY_COUNTS = [7, 14, 30, 90];

export function StatisticsSection(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<StatisticsFilter>(() => ({
    dayCount: 14,
    timezone: getDeviceTimezone(),
  }));
  const { locationId, radiologistId, ...period } = filter;
  const statisticsQuery = useStatisticsQuery(filter);
  const unfiltered = useStatisticsQuery(period).data;
  const csvDownload = useStatisticsCsvDownload(filter);
  return (
    <Section
      title={t('dashboard.statistics')}
      action={
        <IconButton
          icon={Download}
          label={t('dashboard.export')}
          disabled={csvDownload.isPending}
          onPress={() => csvDownload.mutate()}
        />
      }>
      <Row wraps align="flex-end">
        <Column basis={340}>
          <FilterTabs
            label={t('dashboard.period')}
            options={DAY_COUNTS.map((dayCount) => ({
              value: dayCount,
              label: t('dashboard.days', { dayCount }),
            }))}
            value={filter.dayCount}
            onChange={(dayCount) => setFilter({ ...filter, dayCount })}
          />
        </Column>
        <Row basis={340}>
          <GroupFilter
            label={t('caseFields.location')}
            groups={unfiltered?.locations}
            value={locationId}
            onChange={(id) => setFilter({ ...filter, locationId: id })}
          />
          <GroupFilter
            label={t('caseFields.assignee')}
            groups={unfiltered?.radiologists}
            value={radiologistId}
            onChange={(id) => setFilter({ ...filter, radiologistId: id })}
          />
        </Row>
      </Row>
      <QueryContent
        query={statisticsQuery}
        skeleton={<CardSkeletons count={2} minHeight={280} />}>
        {(statistics) => <StatisticsCards {...statistics} />}
      </QueryContent>
    </Section>
  );
}

interface GroupFilterProps {
  label: string;
  groups: TurnaroundGroup[] | undefined;
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}

function GroupFilter({ groups = [], ...props }: GroupFilterProps): ReactNode {
  const { t } = useTranslation();
  if (groups.length === 0 && props.value === undefined) return null;
  return (
    <Column grows>
      <SelectField
        options={[
          { value: undefined, label: t('common.all') },
          ...groups.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        {...props}
      />
    </Column>
  );
}

function StatisticsCards({
  days,
  locations,
  radiologists,
}: Statistics): ReactNode {
  const { t } = useTranslation();
  if (locations.length === 0)
    return (
      <EmptyState icon={ChartColumn} message={t('dashboard.noStatistics')} />
    );
  const dayGroups = days.map((day) => ({
    ...day,
    id: day.date,
    name: formatTimestamp(day.date, {
      day: 'numeric',
      month: 'short',
      timeZone: 'UTC',
    }),
  }));
  return (
    <>
      <StatisticsCard title={t('dashboard.byDay')} groups={dayGroups} />
      <StatisticsCard
        title={t('dashboard.byLocation')}
        groups={locations}
        isRanking
      />
      <StatisticsCard
        title={t('dashboard.byRadiologist')}
        groups={radiologists}
        isRanking
      />
    </>
  );
}
