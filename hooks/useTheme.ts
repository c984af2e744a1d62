import { useColorScheme } from 'react-native';

import { DARK_COLOURS, LIGHT_COLOURS, type Colours } from '@/constants/theme';

export interface Theme {
  colours: Colours;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colours: LIGHT_COLOURS, isDark: false };
const DARK_THEME: Theme = { colours: DARK_COLOURS, isDark: true };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
