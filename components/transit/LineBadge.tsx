import { getTextColour, type Line } from '@tukki/transit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

const SIZES = {
  small: { variant: 'label', frame: { minWidth: 30, minHeight: 28, borderRadius: 8 } },
  medium: { variant: 'row', frame: { minWidth: 40, minHeight: 34, borderRadius: 10 } },
  large: { variant: 'section', frame: { minWidth: 44, minHeight: 40, borderRadius: 12 } },
  header: { variant: 'heading', frame: { minWidth: 54, minHeight: 48, borderRadius: 14 } },
} as const;

interface LineBadgeProps {
  line: Pick<Line, 'shortName' | 'colour'>;
  size?: keyof typeof SIZES;
  /** Swaps the two colours, for a badge that lies on the line's colour. */
  isInverted?: boolean;
}

export function LineBadge({ line, size = 'medium', isInverted }: LineBadgeProps): ReactElement {
  const { variant, frame } = SIZES[size];
  const textColour = getTextColour(line.colour);
  return (
    <View style={[styles.badge, frame, { backgroundColor: isInverted ? textColour : line.colour }]}>
      <AppText
        variant={variant}
        maxScale={1.3}
        numberOfLines={1}
        style={{ color: isInverted ? line.colour : textColour }}
      >
        {line.shortName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: 104, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 5 },
});
