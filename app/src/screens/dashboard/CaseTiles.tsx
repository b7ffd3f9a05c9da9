import type { WorklistFilter } from '@sagitta/core/cases/schemas.ts';
import type { Dashboard } from '@sagitta/core/dashboard/schemas.ts';
import { URGENT_WAITING_FILTER } from '@sagitta/core/worklist/filters.ts';
import Ban from 'lucide-react-native/icons/ban';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import PenLine from 'lucide-react-native/icons/pen-line';
import Siren from 'lucide-react-native/icons/siren';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CASE_STATUS_TONES } from '../../components/cases/CaseChips.tsx';
import { Row } from '../../components/Layout.tsx';
import { Section } from '../../components/Section.tsx';
import { useOpenSection } from '../../navigation/sections.ts';
import { replaceWorklistFilter } from '../../store/worklistFilterStore.ts';
import { useIsTablet, useIsWorkspace } from '../../utils/useLayout.ts';
import { DashboardTile } from './DashboardTile.tsx';
import { formatOnTimeRate, formatTurnaround } from './turnaroundLabels.ts';

const STATUS_TILES = [
  ['unassigned', Inbox],
  ['assigned', UserCheck],
  ['in_progress', PenLine],
  ['preliminary', FileClock],
  ['uploading', CloudUpload],
] as const;

const TURNAROUND_TILES = [
  ['mean', Timer],
  ['median', Gauge],
  ['p90', TrendingUp],
] as const;

interface CaseTilesProps {
  /** The tiles are skeletons while it is undefined. */
  dashboard?: Dashboard;
}

function useOpenWorklist(): (filter: WorklistFilter) => void {
  const openSection = useOpenSection();
  return (filter) => {
    replaceWorklistFilter(filter);
    openSection('Worklist');
  };
}

/** Each tile opens the worklist with the open cases that it counts. */
export function OpenCaseTiles({ dashboard }: CaseTilesProps): ReactNode {
  const { t } = useTranslation();
  const openWorklist = useOpenWorklist();
  const wrappedColumnCount = useIsTablet() ? 4 : 2;
  const columnCount = useIsWorkspace() ? 7 : wrappedColumnCount;
  return (
    <Row wraps align="stretch">
      <DashboardTile
        icon={Siren}
        tone={dashboard?.urgentWaitingCount ? 'error' : 'neutral'}
        label={t('dashboard.urgentWaiting')}
        value={dashboard?.urgentWaitingCount}
        columnCount={columnCount}
        onPress={() => openWorklist(URGENT_WAITING_FILTER)}
      />
      <DashboardTile
        icon={Hourglass}
        tone={dashboard?.overdueCount ? 'error' : 'neutral'}
        label={t('worklist.views.overdue')}
        value={dashboard?.overdueCount}
        columnCount={columnCount}
        onPress={() => openWorklist({ isOverdue: true })}
      />
      {STATUS_TILES.map(([status, icon]) => (
        <DashboardTile
          key={status}
          icon={icon}
          tone={CASE_STATUS_TONES[status]}
          label={t(`caseStatus.${status}`)}
          value={dashboard && (dashboard.openCaseCounts[status] ?? 0)}
          columnCount={columnCount}
          onPress={() => openWorklist({ statuses: [status] })}
        />
      ))}
    </Row>
  );
}

/** Each tile opens the worklist with the recently closed cases that it covers. */
export function ClosedCaseTiles({ dashboard }: CaseTilesProps): ReactNode {
  const { t } = useTranslation();
  const openWorklist = useOpenWorklist();
  const wrappedColumnCount = useIsTablet() ? 3 : 2;
  const columnCount = useIsWorkspace() ? 6 : wrappedColumnCount;

  function openFinalizedCases(): void {
    openWorklist({ statuses: ['final'], isRecentlyClosed: true });
  }

  return (
    <Section title={t('worklist.recentlyClosed')}>
      <Row wraps align="stretch">
        <DashboardTile
          icon={FileCheck}
          tone="success"
          label={t('dashboard.finalized')}
          value={dashboard?.finalizedCount.toString()}
          columnCount={columnCount}
          onPress={openFinalizedCases}
        />
        <DashboardTile
          icon={Target}
          tone="success"
          label={t('dashboard.onTime')}
          value={dashboard && formatOnTimeRate(dashboard.onTimeRate)}
          columnCount={columnCount}
          onPress={openFinalizedCases}
        />
        <DashboardTile
          icon={Ban}
          tone="neutral"
          label={t('dashboard.cancelled')}
          value={dashboard?.cancelledCount.toString()}
          columnCount={columnCount}
          onPress={() =>
            openWorklist({ statuses: ['cancelled'], isRecentlyClosed: true })
          }
        />
        {TURNAROUND_TILES.map(([name, icon]) => (
          <DashboardTile
            key={name}
            icon={icon}
            tone="accent"
            label={t(`dashboard.${name}Turnaround`)}
            value={
              dashboard &&
              formatTurnaround(dashboard[`${name}TurnaroundMinutes`])
            }
            columnCount={columnCount}
            onPress={openFinalizedCases}
          />
        ))}
      </Row>
    </Section>
  );
}
