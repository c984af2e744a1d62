import type { Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineBadge } from '@/components/transit/LineBadge';
import { AppText } from '@/components/ui/AppText';
import { IconCircle } from '@/components/ui/IconCircle';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { ResolvedEndpoint } from '@/hooks/departure/endpoints';
import { useFormatter } from '@/hooks/useFormatter';
import { capitalize, joinDetails, joinSpoken } from '@/locales/text';

const MAX_BADGE_COUNT = 4;

interface EndpointRowProps {
  timetable: Timetable;
  option: ResolvedEndpoint;
  onPress: () => void;
}

/** A stop or a venue, with the lines that serve it. */
export function EndpointRow({ timetable, option, onPress }: EndpointRowProps): ReactElement {
  const { t } = useTranslation();
  const name = useFormatter().getName(option.record);
  const { type } = option.endpoint;
  const typeName = capitalize(t(`departure.types.${type}`));
  const calls = option.stops.flatMap(({ id }) => timetable.callsByStopId.get(id) ?? []);
  const lines = timetable.lines.filter((line) => calls.some((call) => call.line === line));
  const lineNames = joinSpoken(...lines.map(({ shortName }) => shortName));

  return (
    <Touchable
      label={joinSpoken(name, joinDetails(typeName, lineNames))}
      onPress={onPress}
      style={styles.row}
    >
      <IconCircle name={type === 'venue' ? 'location' : 'bus'} />
      <View style={styles.text}>
        <AppText variant="row">{name}</AppText>
        <View style={styles.lines}>
          <AppText variant="caption" colour="textSecondary" style={styles.type}>
            {typeName}
          </AppText>
          {lines.slice(0, MAX_BADGE_COUNT).map((line) => (
            <LineBadge key={line.id} line={line} size="small" />
          ))}
          {lines.length > MAX_BADGE_COUNT && (
            <AppText variant="label" colour="textSecondary">
              {`+${lines.length - MAX_BADGE_COUNT}`}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: SPACING.xs },
  lines: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  type: { marginRight: SPACING.xs },
});
