import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Column } from '../components/Layout.tsx';
import { UnsentMessagesBanner } from '../screens/chat/UnsentMessagesBanner.tsx';
import { PendingResultsAlert } from '../screens/criticalResults/PendingResultsAlert.tsx';
import { UnsentDraftsBanner } from '../screens/report/UnsentDraftsBanner.tsx';

/** Each nested provider measures the insets anew, so only the topmost element clears the status bar. */
export function BannerLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column grows>
      <PendingResultsAlert />
      <SafeAreaProvider>
        <UnsentMessagesBanner />
        <SafeAreaProvider>
          <UnsentDraftsBanner />
          <SafeAreaProvider>{children}</SafeAreaProvider>
        </SafeAreaProvider>
      </SafeAreaProvider>
    </Column>
  );
}
