import type { LayoutChangeEvent } from 'react-native';

/** Returns an `onLayout` handler that ignores the zero height of a view in a hidden tab. */
export function createHeightListener(
  onHeightChange: (height: number) => void,
): (event: LayoutChangeEvent) => void {
  return ({ nativeEvent: { layout } }) => {
    if (layout.height > 0) onHeightChange(Math.round(layout.height));
  };
}
