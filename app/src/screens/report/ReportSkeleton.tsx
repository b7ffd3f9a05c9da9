import type { ReactNode } from 'react';
import { Card } from '../../components/Card.tsx';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton.tsx';

const LINE_WIDTHS = [
  '30%',
  '80%',
  '25%',
  '95%',
  '90%',
  '70%',
  '30%',
  '60%',
] as const;

export function ReportSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        {LINE_WIDTHS.map((width, index) => (
          <SkeletonBlock key={index} width={width} />
        ))}
      </Card>
    </Skeleton>
  );
}
