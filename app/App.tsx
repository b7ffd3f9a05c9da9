import './src/localization/i18next.ts';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from './src/components/motion/GestureRoot';
import { ThemeProvider } from './src/components/ThemeProvider.tsx';
import { Navigation } from './src/navigation/Navigation.tsx';
import { preloadRequestedCase } from './src/screens/case/preloadCase.ts';
import { TranscriberProvider } from './src/screens/dictation/TranscriberProvider';
import { queryClient } from './src/services/api/queryClient.ts';
import { startOfflineCache } from './src/services/offline/offlineCache.ts';
import { deleteLeftoverFiles } from './src/services/platform/deleteLeftoverFiles';
import { restoreSession } from './src/services/session/sessionPersistence.ts';

deleteLeftoverFiles();
void restoreSession().then(preloadRequestedCase);
startOfflineCache();

export function App(): ReactNode {
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <TranscriberProvider>
              <Navigation />
            </TranscriberProvider>
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
