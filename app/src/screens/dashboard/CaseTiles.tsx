import type { WorklistFilter } from '@sagitta/core/cases/schemas.ts';
import type { Dashboard } from '@sagitta/core/dashboard/routes.ts';
import { URGENT_WAITING_FILTER } from '@sagitta/core/worklist/filters.ts';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import Inbox from 'lucide-react-native/icons/inbox';
import PenLine from 'lucide-react-native/icons/pen-line';
import Siren from 'lucide-react-native/icons/siren';
import Timer from 'lucide-react-native/icons/timer';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CASE_STATUS_TONES } from '../../components/cases/CaseChips.tsx';
import { Row } from '../../components/Layout.tsx';
import { useOpenSection } from '../../navigation/sections.ts';
import { replaceWorklistFilter } from '../../store/worklistFilterStore.ts';
import { formatDuration } from '../../utils/dateFormats.ts';
import { DashboardTile } from './DashboardTile.tsx';

const STATUS_TILES = [
  ['unassigned', Inbox],
  ['assigned', UserCheck],
  ['in_progress', PenLine],
  ['preliminary', FileClock],
  ['uploading', CloudUpload],
] as const;

/** Each tile opens the worklist with the cases that it counts. */
export function CaseTiles({ dashboard }: { dashboard?: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const turnaroundMinutes = dashboard?.meanTurnaroundMinutes;

  function openWorklist(filter: WorklistFilter): void {
    replaceWorklistFilter(filter);
    openSection('Worklist');
  }

  function openFinalizedCases(): void {
    openWorklist({
      statuses: ['final'],
      finalizedSince: dashboard?.periodStart,
    });
  }

  return (
    <Row wraps align="stretch">
      <DashboardTile
        icon={Siren}
        tone={dashboard?.urgentWaitingCount ? 'error' : 'neutral'}
        label={t('dashboard.urgentWaiting')}
        value={dashboard?.urgentWaitingCount}
        onPress={() => openWorklist(URGENT_WAITING_FILTER)}
      />
      {STATUS_TILES.map(([status, icon]) => (
        <DashboardTile
          key={status}
          icon={icon}
          tone={CASE_STATUS_TONES[status]}
          label={t(`caseStatus.${status}`)}
          value={dashboard && (dashboard.openCaseCounts[status] ?? 0)}
          onPress={() => openWorklist({ statuses: [status] })}
        />
      ))}
      <DashboardTile
        icon={FileCheck}
        tone="success"
        label={t('dashboard.finalized')}
        value={dashboard?.finalizedCount}
        onPress={openFinalizedCases}
      />
      <DashboardTile
        icon={Timer}
        tone="accent"
        label={t('dashboard.meanTurnaround')}
        value={
          dashboard &&
          (typeof turnaroundMinutes === 'number'
            ? formatDuration(turnaroundMinutes)
            : '—')
        }
        onPress={openFinalizedCases}
      />
    </Row>
  );
}
