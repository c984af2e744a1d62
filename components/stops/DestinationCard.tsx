import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Countdown } from '@/components/transit/Countdown';
import { LineBadge } from '@/components/transit/LineBadge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { memoByValue } from '@/components/ui/memoByValue';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useFontScale';
import type { StopDestination } from '@/hooks/useStopDepartures';
import { useTheme } from '@/hooks/useTheme';
import { joinSpoken } from '@/locales/text';

export const DestinationCard = memoByValue(function DestinationCard({
  destination,
}: {
  destination: StopDestination;
}): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { line, directionId, title, subtitle, spokenTitle, departures } = destination;

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<LineBadge line={line} />}
        title={title}
        subtitle={subtitle}
        spokenLabel={joinSpoken(spokenTitle, subtitle)}
        hasChevron
        onPress={() => navigation.navigate('LineDetail', { lineId: line.id, directionId })}
        style={styles.heading}
      />
      {departures.length > 0 && (
        <View style={[styles.tiles, !isLargeText && styles.row]}>
          {departures.map(({ label, trackSetup }, index) => (
            <Touchable
              key={index}
              label={joinSpoken(label.spokenText, label.plannedText)}
              accessibilityHint={t('lines.trackBus')}
              onPress={() => navigation.navigate('TrackSetup', trackSetup)}
              style={[
                styles.tile,
                !isLargeText && styles.rowTile,
                {
                  backgroundColor:
                    label.source === 'live' ? colours.liveTint : colours.surfaceMuted,
                },
              ]}
            >
              <Countdown label={label} align="center" hasPlannedTime />
            </Touchable>
          ))}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
  heading: { paddingHorizontal: SPACING.md },
  tiles: { gap: 6, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  row: { flexDirection: 'row' },
  tile: { paddingHorizontal: 2, paddingVertical: SPACING.sm, borderRadius: RADII.tile },
  rowTile: { flex: 1 },
});
