import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

const TONES = {
  primary: { background: 'primaryTint', foreground: 'primary' },
  accent: { background: 'accent', foreground: 'onAccent' },
  danger: { background: 'dangerTint', foreground: 'danger' },
} as const;

interface IconCircleProps {
  name: IconName;
  tone?: keyof typeof TONES;
  size?: number;
}

export function IconCircle({ name, tone = 'primary', size = 40 }: IconCircleProps): ReactElement {
  const { colours } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colours[background] }]}
    >
      <Icon name={name} size={size / 2} colour={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
