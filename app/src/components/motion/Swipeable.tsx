import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableProps } from './types.ts';

export function Swipeable({
  actionWidth,
  renderAction,
  children,
}: SwipeableProps): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, _translation, row) => (
        <View style={{ width: actionWidth }}>
          {isRevealed && renderAction(() => row.close())}
        </View>
      )}>
      {children}
    </ReanimatedSwipeable>
  );
}
