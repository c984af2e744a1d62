import type { Line } from '@tukki/transit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useTheme } from '@/hooks/useTheme';

import { ProgressBar } from './ProgressBar';
import { LineBadge } from '../transit/LineBadge';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface TrackingCardProps {
  line: Pick<Line, 'shortName' | 'colour'>;
  headsignLabel: string;
  stopName: string;
  value: string;
  unit: string | null;
  sourceTag: ReactNode;
  /** From 0 to 1; null hides the bar. */
  progress: number | null;
  spokenLabel: string;
  onPress: () => void;
}

/** A tracking, drawn as the Live Activity draws it on the lock screen. */
export function TrackingCard(props: TrackingCardProps): ReactElement {
  const { line, headsignLabel, stopName, value, unit, sourceTag, progress } = props;
  const { colours } = useTheme();
  const isLargeText = useIsLargeText();
  const countdown = (
    <View style={!isLargeText && styles.countdown}>
      <AppText variant={unit ? 'countdown' : 'heading'} colour="onHero">
        {value}
        {unit ? <AppText variant="label" colour="onHero">{` ${unit}`}</AppText> : null}
      </AppText>
      {sourceTag}
    </View>
  );

  return (
    <Touchable
      label={props.spokenLabel}
      onPress={props.onPress}
      style={[styles.card, { backgroundColor: colours.hero }]}
    >
      <View style={styles.row}>
        <LineBadge line={line} size="large" />
        <View style={styles.text}>
          <AppText variant="row" colour="onHero">
            {headsignLabel}
          </AppText>
          <AppText variant="caption" colour="onHeroSecondary">
            {stopName}
          </AppText>
          {isLargeText && countdown}
        </View>
        {!isLargeText && countdown}
      </View>
      {progress !== null && <ProgressBar progress={progress} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  countdown: { alignItems: 'flex-end' },
});
