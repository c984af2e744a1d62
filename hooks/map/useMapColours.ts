import { MAP_COLOURS, type MapColours } from '@/constants/mapColours';
import { useTheme } from '@/hooks/useTheme';

export function useMapColours(): MapColours {
  return MAP_COLOURS[useTheme().isDark ? 'dark' : 'light'];
}
