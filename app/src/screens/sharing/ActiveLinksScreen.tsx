import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/lists/PagedList.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { useActiveLinksQuery } from '../../services/sharingService.ts';
import {
  formatPatientReference,
  formatStudyName,
  joinLabels,
} from '../../utils/caseLabels.ts';
import { LinkRow } from './LinkRow.tsx';

export function ActiveLinksScreen({
  navigation,
}: ScreenProps<'ActiveLinks'>): ReactNode {
  const { t } = useTranslation();
  const linksQuery = useActiveLinksQuery();
  return (
    <Screen
      icon={Link}
      title={t('sharing.links.title')}
      width="form"
      scrolls={false}>
      <PagedList
        label={t('sharing.links.title')}
        query={linksQuery}
        emptyState={
          <EmptyState icon={Link} message={t('sharing.links.noneActive')} />
        }
        renderRow={(link) => (
          <LinkRow
            link={link}
            title={joinLabels(
              formatStudyName(link.case),
              formatPatientReference(link.case.patient),
            )}
            caption={joinLabels(link.creatorName, link.case.locationName)}
            onPress={() =>
              navigation.navigate('Share', { caseId: link.case.id })
            }
          />
        )}
      />
    </Screen>
  );
}
