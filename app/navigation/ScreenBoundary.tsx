import type { ReactElement, ReactNode } from 'react';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { ErrorState } from '@/components/ui/ErrorState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';

interface ScreenBoundaryProps {
  hasBackButton?: boolean;
  children: ReactNode;
}

/** Contains a render error to one screen, so that the tabs and the back button stay usable. */
export function ScreenBoundary({ hasBackButton, children }: ScreenBoundaryProps): ReactElement {
  return (
    <ErrorBoundary
      renderFallback={(retry) => (
        <Screen header={hasBackButton && <NavigationBar />}>
          <ErrorState onRetry={retry} />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
