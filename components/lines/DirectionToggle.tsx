import type { Direction, Line, Timetable } from '@tukki/transit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/text';

import { DirectionSheet } from './DirectionSheet';
import { getLineHeaderColours } from './lineHeaderColours';

interface DirectionToggleProps {
  timetable: Timetable;
  line: Line;
  direction: Direction;
  onChange: (directionId: string) => void;
}

/** A label for one direction, segments for an outbound and a return, and a sheet for any other set. */
export function DirectionToggle({
  timetable,
  line,
  direction,
  onChange,
}: DirectionToggleProps): ReactElement {
  const { t } = useTranslation();
  const { formatHeadsign } = useFormatter();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { text, control } = getLineHeaderColours(line);
  const { directions } = line;

  if (directions.length === 2 && directions[0]?.headsign !== directions[1]?.headsign) {
    return (
      <SegmentedControl
        label={t('lines.direction')}
        options={directions.map((option) => ({ value: option.id, label: formatHeadsign(option) }))}
        value={direction.id}
        onChange={onChange}
        segmentColours={{ track: control, text, thumb: text, selectedText: line.colour }}
      />
    );
  }

  const isLoop = direction.stopIds[0] === direction.stopIds.at(-1);
  const pillStyle = [styles.pill, { backgroundColor: control }];
  const headsign = (
    <>
      <Icon name={isLoop ? 'sync' : 'arrow-forward'} size={18} style={{ color: text }} />
      <AppText variant="label" style={[styles.headsign, { color: text }]}>
        {joinDetails(isLoop && t('lines.loop'), formatHeadsign(direction))}
      </AppText>
    </>
  );
  if (directions.length === 1) return <View style={pillStyle}>{headsign}</View>;

  return (
    <>
      <Touchable
        label={t('lines.changeDirection', { headsign: direction.headsign })}
        onPress={() => setIsSheetVisible(true)}
        style={pillStyle}
      >
        {headsign}
        <AppText variant="caption" maxScale={1.2} style={{ color: text }}>
          {t('lines.routeCount', { routeCount: directions.length })}
        </AppText>
        <Icon name="chevron-down" size={18} style={{ color: text }} />
      </Touchable>
      <DirectionSheet
        isVisible={isSheetVisible}
        timetable={timetable}
        line={line}
        selectedId={direction.id}
        onSelect={(directionId) => {
          onChange(directionId);
          setIsSheetVisible(false);
        }}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
  },
  headsign: { flex: 1 },
});
