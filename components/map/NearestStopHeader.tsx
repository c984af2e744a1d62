import { useNavigation } from '@react-navigation/native';
import type { Line, Walk } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useFormatter } from '@/hooks/useFormatter';
import { joinSpoken } from '@/locales/text';

export function NearestStopHeader({ walk, line }: { walk: Walk; line: Line | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWalk, getName } = useFormatter();
  const isLargeText = useIsLargeText();
  const isWalkable = walk.walkingMinutes !== null;
  const caption = line ? t('map.nearestLineStop', { name: line.shortName }) : t('map.nearestStop');
  const name = getName(walk.stop);
  useAnnouncement(joinSpoken(caption, name));

  return (
    <Touchable
      label={joinSpoken(name, caption, formatWalk(walk))}
      onPress={() => navigation.navigate('StopDetail', { stopId: walk.stop.id })}
      style={[styles.header, !isLargeText && styles.row]}
    >
      <View style={!isLargeText && styles.text}>
        <AppText variant="caption" colour="textSecondary">
          {caption}
        </AppText>
        <AppText variant="heading">{name}</AppText>
      </View>
      <Tag
        label={formatWalk(walk)}
        icon={isWalkable ? 'walk' : 'navigate'}
        tone={isWalkable ? 'accent' : 'primary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', gap: SPACING.sm, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
