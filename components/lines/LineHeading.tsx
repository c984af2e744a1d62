import type { Line, Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LineBadge } from '@/components/transit/LineBadge';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import { useLineTitle } from '@/hooks/useLineTitle';

import { getLineHeaderColours } from './lineHeaderColours';

interface LineHeadingProps {
  timetable: Timetable;
  line: Line;
}

export function LineHeading({ timetable, line }: LineHeadingProps): ReactElement {
  const title = useLineTitle(timetable, line);
  return (
    <View style={styles.row}>
      <LineBadge line={line} size="header" isInverted />
      <AppText
        role="heading"
        variant="heading"
        style={[styles.title, { color: getLineHeaderColours(line).text }]}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
