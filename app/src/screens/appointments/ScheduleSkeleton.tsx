import type { ReactNode } from 'react';
import { Card } from '../../components/Card.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton.tsx';

const SLOT_COUNT = 5;

export function ScheduleSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="40%" />
        {Array.from({ length: SLOT_COUNT }, (_, index) => (
          <Row key={index} gap="md" align="flex-start">
            <SkeletonBlock width={36} height={10} />
            <Column grows>
              <SkeletonBlock height={40} />
            </Column>
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}
