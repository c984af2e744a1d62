import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded, style, ...viewProps }: CardProps): ReactElement {
  const { colours } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colours.surface, borderColor: colours.border },
        isPadded && styles.padded,
        style,
      ]}
    />
  );
}

export function Divider({ isInset }: { isInset?: boolean }): ReactElement {
  const { colours } = useTheme();
  return (
    <View style={[styles.divider, { backgroundColor: colours.border }, isInset && styles.inset]} />
  );
}

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card whose rows are separate items of a virtualised list. */
export function CardSegment({
  isFirst,
  isLast,
  children,
  ...viewProps
}: RowPosition & ViewProps): ReactElement {
  return (
    <Card {...viewProps} style={[!isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider isInset />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg },
  divider: { height: 1 },
  inset: { marginHorizontal: SPACING.lg },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
