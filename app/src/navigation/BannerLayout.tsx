import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Column } from '../components/Layout.tsx';
import { UnsentMessagesBanner } from '../screens/chat/UnsentMessagesBanner.tsx';
import { PendingResultsAlert } from '../screens/criticalResults/PendingResultsAlert.tsx';

/** Each nested provider measures the insets anew, so only the topmost element clears the status bar. */
export function BannerLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column grows>
      <PendingResultsAlert />
      <SafeAreaProvider>
        <UnsentMessagesBanner />
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </SafeAreaProvider>
    </Column>
  );
}
