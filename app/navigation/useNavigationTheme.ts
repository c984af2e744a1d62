import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '@/hooks/useTheme';

export function useNavigationTheme(): Theme {
  const { colours, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colours.primary,
        background: colours.background,
        card: colours.surface,
        text: colours.text,
        border: colours.border,
        notification: colours.accent,
      },
    }),
    [colours, isDark],
  );
}
