import type { Departure } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Pulse } from '@/components/ui/Pulse';
import { SPACING } from '@/constants/theme';
import { joinDetails } from '@/locales/text';

const SOURCE_COLOURS = {
  live: { onSurface: 'live', onHero: 'onHeroLive' },
  scheduled: { onSurface: 'textSecondary', onHero: 'onHeroSecondary' },
} as const;

interface SourceTagProps {
  source: Departure['source'];
  /** Follows the word: "Live · 12 s ago". */
  detail?: string;
  isOnHero?: boolean;
}

export function SourceTag({ source, detail, isOnHero }: SourceTagProps): ReactElement {
  const { t } = useTranslation();
  const colour = SOURCE_COLOURS[source][isOnHero ? 'onHero' : 'onSurface'];
  const iconSize = isOnHero ? 16 : 13;
  return (
    <View style={styles.tag}>
      {source === 'live' ? (
        <Pulse>
          <Icon name="radio-outline" size={iconSize} colour={colour} />
        </Pulse>
      ) : (
        <Icon name="time-outline" size={iconSize} colour={colour} />
      )}
      <AppText variant={isOnHero ? 'label' : 'tag'} colour={colour} style={styles.text}>
        {joinDetails(t(`transit.${source}`), detail)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
