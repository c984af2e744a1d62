import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { FLOATING_SHADOW, LIGHT_COLOURS, RADII, SPACING } from '@/constants/theme';

const DIGIT_COUNT = 8;

/** An accreditation pass with its number highlighted. Like the real pass, it has no dark theme. */
export function PassIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.pass}>
      <View style={styles.band}>
        <View style={styles.slot} />
      </View>
      <Icon name="person-circle" size={58} colour="onHeroSecondary" />
      <View style={styles.number}>
        {Array.from({ length: DIGIT_COUNT }, (_, index) => (
          <View key={index} style={styles.digit} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pass: {
    width: 128,
    alignSelf: 'center',
    alignItems: 'center',
    gap: 6,
    marginBottom: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: LIGHT_COLOURS.surface,
    boxShadow: FLOATING_SHADOW,
    transform: [{ rotate: '-5deg' }],
  },
  band: {
    height: 36,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: LIGHT_COLOURS.primary,
  },
  slot: { width: 34, height: 8, borderRadius: RADII.round, backgroundColor: LIGHT_COLOURS.surface },
  number: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
    borderWidth: 2,
    borderRadius: 8,
    borderColor: LIGHT_COLOURS.accent,
    backgroundColor: LIGHT_COLOURS.warningTint,
  },
  digit: { width: 4, height: 4, borderRadius: RADII.round, backgroundColor: LIGHT_COLOURS.text },
});
