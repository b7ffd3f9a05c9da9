import { useNavigation } from '@react-navigation/native';
import type { Case, PriorCase } from '@sagitta/core/cases/schemas.ts';
import { isCaseSigned } from '@sagitta/core/cases/status.ts';
import Columns2 from 'lucide-react-native/icons/columns-2';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { CaseStatusChip } from '../../components/cases/CaseChips.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { Text } from '../../components/Text.tsx';
import { usePriorCasesQuery } from '../../services/caseService.ts';
import { showPrior } from '../../store/viewerStore.ts';
import { formatStudyName, joinLabels } from '../../utils/caseLabels.ts';
import { formatCalendarDate } from '../../utils/dateFormats.ts';
import { SignedReport } from '../report/SignedReport.tsx';

interface PriorListProps {
  caseDetail: Case;
  /** Called after a prior has been put beside the current study. */
  onCompare?: () => void;
}

/** The patient's other studies, each with its images and report one press away. */
export function PriorList({
  caseDetail,
  onCompare,
}: PriorListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const priorsQuery = usePriorCasesQuery(caseDetail.id);

  function openPrior(priorCaseId: string): void {
    if (!caseDetail.hasImages) {
      return navigation.navigate('Viewer', { caseId: priorCaseId });
    }
    showPrior(caseDetail.id, priorCaseId);
    onCompare?.();
  }

  return (
    <QueryContent
      query={priorsQuery}
      skeleton={<CardSkeletons count={1} minHeight={130} />}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState icon={Layers} message={t('case.noPriors')} />
        ) : (
          items.map((prior) => (
            <PriorCard
              key={prior.id}
              prior={prior}
              openLabel={t(
                caseDetail.hasImages ? 'case.compare' : 'case.openViewer',
              )}
              onOpen={() => openPrior(prior.id)}
            />
          ))
        )
      }
    </QueryContent>
  );
}

interface PriorCardProps {
  prior: PriorCase;
  openLabel: string;
  onOpen: () => void;
}

function PriorCard({ prior, openLabel, onOpen }: PriorCardProps): ReactNode {
  const { t } = useTranslation();
  const [showsReport, setShowsReport] = useState(false);
  return (
    <Card role="article">
      <Row align="flex-start">
        <Column grows>
          <Text variant="rowTitle">{formatStudyName(prior)}</Text>
          <Text variant="caption" color="secondary">
            {joinLabels(
              formatCalendarDate(prior.studyDate),
              prior.locationName,
            )}
          </Text>
        </Column>
        <CaseStatusChip caseState={prior} />
      </Row>
      <Row wraps>
        <Button
          isCompact
          variant="tinted"
          icon={Columns2}
          label={openLabel}
          onPress={onOpen}
        />
        {isCaseSigned(prior.status) && (
          <Button
            isCompact
            variant="secondary"
            icon={FileText}
            aria-expanded={showsReport}
            label={t(
              showsReport ? 'case.hidePriorReport' : 'case.showPriorReport',
            )}
            onPress={() => setShowsReport(!showsReport)}
          />
        )}
      </Row>
      {showsReport && <SignedReport caseId={prior.id} />}
    </Card>
  );
}
