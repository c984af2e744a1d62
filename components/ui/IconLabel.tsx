import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColourName } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconLabelProps {
  icon: IconName;
  colour?: ColourName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A caption led by a small icon. */
export function IconLabel({
  icon,
  colour = 'textSecondary',
  style,
  children,
}: IconLabelProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={15} colour={colour} />
      <AppText variant="caption" colour={colour} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
