import { MS_PER_HOUR } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { HOUR_OPTIONS, MINUTE_OPTIONS, useTimeSelection } from '@/hooks/departure/useTimeSelection';
import { useFormatter } from '@/hooks/useFormatter';
import { capitalize } from '@/locales/text';
import type { TripSearch } from '@/models/tripSearch';

import { NumberGrid } from './NumberGrid';

interface TimePickerProps extends Pick<TripSearch, 'mode' | 'timeMs'> {
  nowMs: number;
  /** Null is now. */
  onSelect: (timeMs: number | null) => void;
  onClose: () => void;
}

/** The system's pickers follow the phone's time zone and clock; this one is in event time. */
export function TimePicker({
  mode,
  timeMs,
  nowMs,
  onSelect,
  onClose,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatAtTime, formatDate, formatDay, formatDayTime } = useFormatter();
  const defaultTimeMs = mode === 'arrive_by' ? nowMs + MS_PER_HOUR : nowMs;
  const selection = useTimeSelection(timeMs ?? defaultTimeMs, nowMs);
  const { selectParts } = selection;

  return (
    <Sheet isVisible title={t(`departure.modes.${mode}`)} onClose={onClose}>
      <ChipRow role="radiogroup" aria-label={t('departure.time.day')}>
        {selection.dayOptionsMs.map((dayStartMs) => (
          <Chip
            key={dayStartMs}
            label={capitalize(formatDay(dayStartMs, nowMs))}
            spokenLabel={formatDate(dayStartMs)}
            isSelected={dayStartMs === selection.dayStartMs}
            onPress={() => selectParts({ dayStartMs })}
          />
        ))}
      </ChipRow>
      <NumberGrid
        label={t('departure.time.hour')}
        options={HOUR_OPTIONS}
        value={selection.hour}
        minValue={selection.minHour}
        getSpokenLabel={(hour) => t('formats.hours', { hours: hour })}
        onChange={(hour) => selectParts({ hour, minute: 0 })}
      />
      <NumberGrid
        label={t('departure.time.minutes')}
        options={MINUTE_OPTIONS}
        value={selection.minute}
        minValue={selection.minMinute}
        getSpokenLabel={(minutes) => t('formats.minutes', { minutes })}
        onChange={(minute) => selectParts({ minute })}
      />
      <Button
        label={t(`departure.time.confirm.${mode}`, {
          time: formatDayTime(selection.timeMs, nowMs),
          atTime: formatAtTime(selection.timeMs, nowMs),
        })}
        onPress={() => onSelect(selection.timeMs)}
      />
      {mode === 'leave_at' && timeMs !== null && (
        <Button
          label={t('departure.time.leaveNow')}
          variant="tinted"
          onPress={() => onSelect(null)}
        />
      )}
    </Sheet>
  );
}
