import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseCell } from '../../components/cases/CaseCell.tsx';
import { Row } from '../../components/Layout.tsx';
import { CaptionedCell } from '../../components/lists/CaptionedCell.tsx';
import { PagedList } from '../../components/lists/PagedList.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { MIN_TOUCH_SIZE } from '../../constants/tokens.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useActiveLinksQuery } from '../../services/sharingService.ts';
import { formatCaseReference, joinLabels } from '../../utils/caseLabels.ts';
import { formatLinkExpiry, formatLinkOpenings } from './linkLabels.ts';
import { LinkChips, LinkRow, RevokeLinkButton } from './LinkRow.tsx';

export function ActiveLinksScreen({
  navigation,
}: ScreenProps<'ActiveLinks'>): ReactNode {
  const { t } = useTranslation();
  const linksQuery = useActiveLinksQuery();
  return (
    <Screen icon={Link} title={t('sharing.links.title')} scrolls={false}>
      <PagedList
        label={t('sharing.links.title')}
        query={linksQuery}
        emptyState={
          <EmptyState icon={Link} message={t('sharing.links.noneActive')} />
        }
        table={{
          columns: [
            {
              title: t('caseFields.study'),
              renderCell: (link) => <CaseCell caseSummary={link.case} />,
            },
            {
              title: t('sharing.links.creator'),
              renderCell: (link) => (
                <CaptionedCell
                  showsFullText
                  title={link.creatorName ?? t('sharing.unknownMember')}
                  caption={link.case.locationName}
                />
              ),
            },
            {
              title: t('sharing.links.usage'),
              flex: 1.4,
              renderCell: (link) => (
                <CaptionedCell
                  showsFullText
                  title={formatLinkExpiry(link)}
                  caption={formatLinkOpenings(link)}
                />
              ),
            },
            {
              title: t('caseFields.status'),
              flex: 1.3,
              renderCell: (link) => (
                <Row grows wraps gap="xs">
                  <LinkChips link={link} />
                </Row>
              ),
            },
          ],
          onRowPress: (link) =>
            navigation.navigate('Share', { caseId: link.case.id }),
          renderAction: (link) => <RevokeLinkButton link={link} />,
          actionWidth: MIN_TOUCH_SIZE,
        }}
        renderRow={(link) => (
          <LinkRow
            link={link}
            title={formatCaseReference(link.case)}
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
