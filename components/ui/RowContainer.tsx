import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';

interface RowContainerProps {
  label: string;
  onPress: (() => void) | undefined;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One element for a screen reader: a button with `onPress`, else a labelled group. */
export function RowContainer({ label, onPress, ...viewProps }: RowContainerProps): ReactElement {
  return onPress ? (
    <Touchable label={label} onPress={onPress} {...viewProps} />
  ) : (
    <View accessible role="group" aria-label={label} {...viewProps} />
  );
}
