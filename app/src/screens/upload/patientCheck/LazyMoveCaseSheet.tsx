import type { ComponentProps, ReactNode } from 'react';
import { SecondaryDialog } from '../../SecondaryDialog.tsx';
import type { MoveCaseSheet } from './MoveCaseSheet.tsx';

export function LazyMoveCaseSheet(
  props: ComponentProps<typeof MoveCaseSheet>,
): ReactNode {
  return (
    <SecondaryDialog onDismiss={props.onDismiss}>
      {(chunk) => <chunk.MoveCaseSheet {...props} />}
    </SecondaryDialog>
  );
}
