import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { MarkerAnimated } from 'react-native-maps';

import type { MapMarkerProps } from '@/services/map';
import { useGlidingPosition } from '@/services/useGlidingPosition';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Time for new content to be laid out and drawn. */
const RASTERIZATION_DURATION_MS = 500;

export function GoogleMarker({
  position,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  // `animateMarkerToCoordinate` does not exist for the Google provider on iOS.
  const { x: longitude, y: latitude } = useGlidingPosition(position);

  // A marker that tracks view changes is rasterized on every frame, so it does only after a change.
  const [rasterizedChildren, setRasterizedChildren] = useState<ReactElement | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setRasterizedChildren(children), RASTERIZATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [children]);

  return (
    <MarkerAnimated
      coordinate={{ latitude, longitude }}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={children !== rasterizedChildren}
      tappable={onPress !== undefined}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress?.()}
    >
      {/* Android sizes the bitmap from the first native child, so it must not be flattened. */}
      <View collapsable={false}>{children}</View>
    </MarkerAnimated>
  );
}
