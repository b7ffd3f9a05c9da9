import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Section } from '../../components/Section.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { useCaseLinksQuery } from '../../services/sharingService.ts';
import { LinkRow } from './LinkRow.tsx';

/** Shows nothing for a case without links: the form above it is the empty state. */
export function CaseLinks({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const linksQuery = useCaseLinksQuery(caseId);
  return (
    <QueryContent
      query={linksQuery}
      skeleton={<CardSkeletons count={1} minHeight={96} />}>
      {(links) =>
        links.length > 0 && (
          <Section title={t('sharing.links.ofCase')}>
            {links.map((link) => (
              <LinkRow
                key={link.id}
                link={link}
                title={t('sharing.links.createdBy', {
                  name: link.creatorName ?? t('sharing.unknownMember'),
                })}
              />
            ))}
            {linksQuery.hasNextPage && (
              <Button
                isCompact
                variant="text"
                label={t('sharing.links.showOlder')}
                isBusy={linksQuery.isFetchingNextPage}
                onPress={() => void linksQuery.fetchNextPage()}
              />
            )}
          </Section>
        )
      }
    </QueryContent>
  );
}
