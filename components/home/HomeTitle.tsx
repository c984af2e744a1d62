import { useNavigation } from '@react-navigation/native';
import { findNearestStop, type Stop } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconLabel } from '@/components/ui/IconLabel';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useFormatter } from '@/hooks/useFormatter';
import { usePosition } from '@/hooks/usePosition';
import { joinDetails, joinSpoken } from '@/locales/text';

export function HomeTitle({ stops = [] }: { stops?: readonly Stop[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWalk, getName } = useFormatter();
  const isLargeText = useIsLargeText();
  const { position } = usePosition();
  const walk = position && findNearestStop(stops, position);

  return (
    <ScreenTitle
      title={t('home.title')}
      subtitle={
        walk && (
          <Touchable
            label={joinSpoken(t('home.nearestStop'), getName(walk.stop), formatWalk(walk))}
            onPress={() => navigation.navigate('StopDetail', { stopId: walk.stop.id })}
            style={isLargeText ? styles.largeNearestStop : styles.nearestStop}
          >
            <IconLabel icon="navigate">
              {joinDetails(getName(walk.stop), formatWalk(walk))}
            </IconLabel>
          </Touchable>
        )
      }
      trailing={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // The target grows upwards over the title, to reach the minimum touch size inside its parent.
  nearestStop: { marginTop: -SPACING.xl - 1, paddingTop: SPACING.xl + 1 },
  largeNearestStop: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
