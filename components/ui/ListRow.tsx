import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING, type ColourName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useFontScale';
import { joinSpoken } from '@/locales/text';

import { Icon } from './Icon';
import { RowContainer } from './RowContainer';
import { RowText, type RowTextProps } from './RowText';

interface ListRowProps extends RowTextProps {
  titleColour?: ColourName;
  /** Usually an `IconCircle` or a `LineBadge`. */
  leading?: ReactNode;
  /** Not a control. It moves below the text when the text is large. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Defaults to the title and the subtitle. */
  spokenLabel?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  titleColour,
  leading,
  trailing,
  hasChevron,
  spokenLabel = joinSpoken(title, subtitle),
  onPress,
  style,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <RowContainer label={spokenLabel} onPress={onPress} style={[styles.row, style]}>
      {leading}
      <View style={styles.text}>
        <RowText title={title} subtitle={subtitle} titleColour={titleColour} />

        {isLargeText && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isLargeText && trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} colour="textSecondary" />}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  stackedTrailing: { alignItems: 'flex-start', marginTop: SPACING.xs },
});
