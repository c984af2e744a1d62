import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING, type ColourName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useFontScale';
import { joinSpoken } from '@/locales/text';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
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
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="row" colour={titleColour}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" colour="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {isLargeText && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isLargeText && trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} colour="textSecondary" />}
    </>
  );
  return onPress ? (
    <Touchable label={spokenLabel} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spokenLabel} style={[styles.row, style]}>
      {content}
    </View>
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
