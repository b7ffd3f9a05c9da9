import type { TurnaroundGroup } from '@sagitta/core/dashboard/schemas.ts';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { ChunkContent } from '../../../components/states/ChunkContent.tsx';
import {
  Skeleton,
  SkeletonBlock,
} from '../../../components/states/Skeleton.tsx';
import { Text } from '../../../components/Text.tsx';
import { createChunk } from '../../../services/chunks.ts';
import { describeTurnaround } from '../turnaroundLabels.ts';

const MAX_RANKED_BAR_COUNT = 5;

const chartChunk = createChunk(() => import('./charts.tsx'));

interface StatisticsCardProps {
  title: string;
  groups: TurnaroundGroup[];
  /** The charts show only the first groups; the text lists all. */
  isRanking?: boolean;
}

/** Volume and turnaround per group, as charts or as text. */
export function StatisticsCard({
  title,
  groups,
  isRanking = false,
}: StatisticsCardProps): ReactNode {
  const { t } = useTranslation();
  const [prefersText, setPrefersText] = useState<boolean>();
  if (groups.length === 0) return null;
  // A single bar compares nothing.
  const showsText = prefersText ?? groups.length === 1;
  const maxBarCount = isRanking ? MAX_RANKED_BAR_COUNT : groups.length;
  const chartedGroups = groups.slice(0, maxBarCount);
  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      action={
        <IconButton
          isPlain
          icon={List}
          label={t('dashboard.showFigures')}
          isActive={showsText}
          onPress={() => setPrefersText(!showsText)}
        />
      }>
      {showsText ? (
        groups.map((group) => (
          <Column key={group.id}>
            <Text variant="label">{group.name}</Text>
            <Text variant="caption" color="secondary">
              {describeTurnaround(group)}
            </Text>
          </Column>
        ))
      ) : (
        <>
          <ChunkContent
            chunk={chartChunk}
            skeleton={
              <Skeleton>
                <SkeletonBlock height={220} />
              </Skeleton>
            }>
            {({ TurnaroundChart, VolumeChart }) => (
              <Row wraps gap="xxl" align="flex-start">
                <Column gap="sm" basis={300}>
                  <VolumeChart isRanking={isRanking} groups={chartedGroups} />
                </Column>
                <Column gap="sm" basis={300}>
                  <TurnaroundChart
                    isRanking={isRanking}
                    groups={chartedGroups}
                  />
                </Column>
              </Row>
            )}
          </ChunkContent>
          {groups.length > maxBarCount && (
            <Text variant="caption" color="secondary">
              {t('dashboard.busiest', {
                barCount: maxBarCount,
                groupCount: groups.length,
              })}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}
