import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { capitalize, joinSpoken } from '@/locales/text';
import type { TripSearch } from '@/models/tripSearch';

import { TimePicker } from './TimePicker';

type Mode = TripSearch['mode'];

const MODES: Mode[] = ['leave_at', 'arrive_by'];

interface TimeControlsProps {
  search: TripSearch;
  nowMs: number;
  onChange: (changes: Partial<TripSearch>) => void;
}

export function TimeControls({ search, nowMs, onChange }: TimeControlsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayTime } = useFormatter();
  const [pickerMode, setPickerMode] = useState<Mode | null>(null);
  const { mode, timeMs } = search;
  const timeText =
    timeMs === null ? t('departure.time.now') : capitalize(formatDayTime(timeMs, nowMs));

  const changeMode = (nextMode: Mode): void => {
    // "Arrive by now" has no answer, so that mode applies only once it has a time.
    if (nextMode === 'arrive_by' && timeMs === null) setPickerMode(nextMode);
    else if (nextMode !== mode) onChange({ mode: nextMode });
  };

  return (
    <View style={styles.row}>
      <SegmentedControl
        label={t('departure.modes.label')}
        options={MODES.map((value) => ({ value, label: t(`departure.modes.${value}`) }))}
        value={pickerMode ?? mode}
        onChange={changeMode}
        style={styles.modes}
      />
      <View style={styles.time}>
        <Chip
          label={timeText}
          spokenLabel={joinSpoken(t('departure.time.label'), timeText)}
          leading={<Icon name="time-outline" size={16} />}
          trailing={<Icon name="chevron-down" size={14} />}
          onPress={() => setPickerMode(mode)}
        />
      </View>
      {pickerMode && (
        <TimePicker
          mode={pickerMode}
          timeMs={timeMs}
          nowMs={nowMs}
          onSelect={(nextTimeMs) => {
            setPickerMode(null);
            onChange({ mode: pickerMode, timeMs: nextTimeMs });
          }}
          onClose={() => setPickerMode(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // The two share a row when they fit; otherwise each fills its own.
  modes: { flexGrow: 100, flexBasis: 180 },
  time: { flexGrow: 1, maxWidth: '100%' },
});
