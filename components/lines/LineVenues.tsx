import type { Line, Timetable } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tag } from '@/components/ui/Tag';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';

interface LineVenuesProps {
  timetable: Timetable;
  line: Line;
}

export function LineVenues({ timetable, line }: LineVenuesProps): ReactElement | null {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const venues = line.venueIds.flatMap((venueId) => timetable.venuesById.get(venueId) ?? []);
  if (venues.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('lines.venues')} />
      <View style={styles.venues}>
        {venues.map((venue) => (
          <Tag key={venue.id} tone="primary" icon="location" label={getName(venue)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  venues: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
