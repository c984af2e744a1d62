import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { ErrorState } from '@/components/ui/ErrorState';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Catches a render error outside every screen. Its fallback needs no provider. */
export function AppBoundary({ children }: { children: ReactNode }): ReactElement {
  const { colours } = useTheme();
  return (
    <ErrorBoundary
      renderFallback={(retry) => (
        <View style={[styles.fallback, { backgroundColor: colours.background }]}>
          <ErrorState onRetry={retry} />
        </View>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  fallback: { flex: 1, padding: SPACING.gutter },
});
