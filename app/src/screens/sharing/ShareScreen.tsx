import type { Case } from '@sagitta/core/cases/schemas.ts';
import { formatPatientTitle } from '@sagitta/core/patients/names.ts';
import { isCaseLinkable } from '@sagitta/core/sharing/rules.ts';
import type { CreatedShareLink } from '@sagitta/core/sharing/schemas.ts';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Callout } from '../../components/Callout.tsx';
import { Card } from '../../components/Card.tsx';
import { ColumnPair } from '../../components/ColumnPair.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { Text } from '../../components/Text.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { getVisibleData } from '../../services/api/getVisibleData.ts';
import { useCaseQuery } from '../../services/caseService.ts';
import { useStudyExportMutation } from '../../services/sharingService.ts';
import { useCasePermission } from '../../store/memberContext.ts';
import { formatStudyName, joinLabels } from '../../utils/caseLabels.ts';
import { CaseLinks } from './CaseLinks.tsx';
import { GrantsCard } from './GrantsCard.tsx';
import { LinkForm } from './LinkForm.tsx';
import { SendLinkSheet } from './SendLinkSheet.tsx';

export function ShareScreen({ route }: ScreenProps<'Share'>): ReactNode {
  const { t } = useTranslation();
  const caseQuery = useCaseQuery(route.params.caseId);
  const visibleCase = getVisibleData(caseQuery);
  return (
    <Screen
      icon={Share}
      title={t('sharing.title')}
      subtitle={
        visibleCase &&
        joinLabels(
          formatPatientTitle(visibleCase.patient),
          formatStudyName(visibleCase),
        )
      }>
      <QueryContent
        query={caseQuery}
        skeleton={<CardSkeletons count={3} minHeight={160} />}>
        {(caseDetail) => (
          <ShareOptions key={caseDetail.id} caseDetail={caseDetail} />
        )}
      </QueryContent>
    </Screen>
  );
}

function ShareOptions({ caseDetail }: { caseDetail: Case }): ReactNode {
  const { t } = useTranslation();
  const [createdLink, setCreatedLink] = useState<CreatedShareLink>();
  const { id, hasImages } = caseDetail;
  if (!useCasePermission('cases:share', caseDetail)) {
    return <EmptyState icon={Lock} message={t('sharing.readOnly')} />;
  }
  return (
    <>
      <ColumnPair>
        <>
          {isCaseLinkable(caseDetail) ? (
            <LinkForm caseDetail={caseDetail} onCreated={setCreatedLink} />
          ) : (
            <Callout tone="neutral" message={t('sharing.form.unavailable')} />
          )}
          <CaseLinks caseId={id} />
        </>
        <>
          <GrantsCard caseId={id} />
          {hasImages && <ExportCard caseId={id} />}
        </>
      </ColumnPair>
      {createdLink && (
        <SendLinkSheet
          link={createdLink}
          onDismiss={() => setCreatedLink(undefined)}
        />
      )}
    </>
  );
}

function ExportCard({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useStudyExportMutation();
  return (
    <Card title={t('sharing.export.title')}>
      <Text color="secondary">{t('sharing.export.description')}</Text>
      <Button
        isCompact
        variant="secondary"
        icon={Download}
        label={t('sharing.export.download')}
        isBusy={isPending}
        onPress={() => mutate({ params: { id: caseId } })}
      />
    </Card>
  );
}
