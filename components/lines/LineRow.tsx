import { useNavigation } from '@react-navigation/native';
import type { Line, Timetable } from '@tukki/transit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineBadge } from '@/components/transit/LineBadge';
import { CardSegment, type RowPosition } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { useLineServiceText } from '@/hooks/useLineServiceText';
import { useLineTitle } from '@/hooks/useLineTitle';
import { joinSpoken } from '@/locales/text';

import { FavouriteButton } from './FavouriteButton';

interface LineRowProps extends RowPosition {
  timetable: Timetable;
  line: Line;
}

const LineRowContent = memo(function LineRowContent({
  timetable,
  line,
  serviceText,
  ...position
}: LineRowProps & { serviceText: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useLineTitle(timetable, line);
  return (
    <CardSegment {...position}>
      <View style={styles.row}>
        <ListRow
          leading={<LineBadge line={line} />}
          title={title}
          subtitle={serviceText}
          spokenLabel={joinSpoken(t('transit.line', { name: line.shortName }), title, serviceText)}
          onPress={() => navigation.navigate('LineDetail', { lineId: line.id })}
          style={styles.link}
        />
        <FavouriteButton line={line} />
      </View>
    </CardSegment>
  );
});

/** Follows the clock, and renders its content again only when the service text changes. */
export function LineRow(props: LineRowProps): ReactElement {
  return (
    <LineRowContent {...props} serviceText={useLineServiceText(props.timetable, props.line)} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  link: { flex: 1, paddingRight: 0 },
});
