import type { ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { MapViewProps } from '@/services/map';

export function ThemedMap(props: Omit<MapViewProps, 'colourScheme'>): ReactElement {
  const { MapView } = useServices().map;
  const { isDark } = useTheme();
  return <MapView {...props} colourScheme={isDark ? 'dark' : 'light'} />;
}
