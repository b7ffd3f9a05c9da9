import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/screen/Screen.tsx';
import { ChunkFailure } from '../components/states/ChunkContent.tsx';
import { CardSkeletons } from '../components/states/Skeleton.tsx';
import { secondaryChunk } from '../screens/secondaryChunk.ts';
import type * as secondaryScreens from '../screens/secondaryScreens.ts';
import { useChunk } from '../services/chunks.ts';

/** A screen of screens/secondaryScreens.ts, which is downloaded on demand. */
export function createLazyScreen(
  exportName: Extract<keyof typeof secondaryScreens, `${string}Screen`>,
): (props: object) => ReactNode {
  return function LazyScreen(props): ReactNode {
    const { t } = useTranslation();
    const state = useChunk(secondaryChunk);
    if (state.exports) {
      const Component = state.exports[exportName] as ComponentType<object>;
      return <Component {...props} />;
    }
    return (
      <Screen
        title={t(state.hasFailed ? 'common.notLoaded' : 'common.loading')}>
        {state.hasFailed ? (
          <ChunkFailure chunk={secondaryChunk} />
        ) : (
          <CardSkeletons />
        )}
      </Screen>
    );
  };
}
