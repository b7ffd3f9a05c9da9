import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout.tsx';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton.tsx';
import { spacing } from '../../constants/tokens.ts';
import { Composer } from './Composer.tsx';
import { MessageList } from './MessageList.tsx';

export interface ChatProps {
  caseId: string;
  /** Brings the viewer on screen, where it isn't beside the chat. */
  onOpenViewer?: () => void;
}

/** A case's messages over the input. It fills its parent and scrolls itself. */
export function ChatPanel(props: ChatProps): ReactNode {
  return (
    <Column grows>
      <MessageList {...props} skeleton={<ChatSkeleton />} />
      <Composer {...props} />
    </Column>
  );
}

export function ChatSkeleton(): ReactNode {
  return (
    <Column grows justify="flex-end" style={styles.skeleton}>
      <Skeleton>
        <SkeletonBlock width="70%" height={56} />
        <Column align="flex-end">
          <SkeletonBlock width="55%" height={40} />
        </Column>
        <SkeletonBlock width="45%" height={40} />
      </Skeleton>
    </Column>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: spacing.md } });
