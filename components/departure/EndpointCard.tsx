import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { ResolvedEndpoint } from '@/hooks/departure/endpoints';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails, joinSpoken } from '@/locales/text';

export type EndpointField = 'from' | 'to';

const FIELD_ICONS = {
  from: { name: 'radio-button-on', colour: 'primary' },
  to: { name: 'location', colour: 'danger' },
} as const;

interface FieldRowProps {
  field: EndpointField;
  value: ResolvedEndpoint | null;
  isNearest?: boolean;
  onPress: (field: EndpointField) => void;
}

function FieldRow({ field, value, isNearest, onPress }: FieldRowProps): ReactElement {
  const { t } = useTranslation();
  const { getName } = useFormatter();
  const fieldName = t(`departure.fields.${field}`);
  const qualifier = value && t(`departure.types.${isNearest ? 'nearest' : value.endpoint.type}`);
  const name = value ? getName(value.record) : t(`departure.prompts.${field}`);
  return (
    <Touchable
      label={joinSpoken(fieldName, name, qualifier)}
      onPress={() => onPress(field)}
      style={styles.field}
    >
      <Icon {...FIELD_ICONS[field]} />
      <View style={styles.fill}>
        <AppText variant="caption" maxScale={1.4} colour="textSecondary">
          {joinDetails(fieldName, qualifier)}
        </AppText>
        <AppText variant="row" maxScale={1.6} colour={value ? 'text' : 'primary'}>
          {name}
        </AppText>
      </View>
    </Touchable>
  );
}

interface EndpointCardProps {
  from: ResolvedEndpoint | null;
  to: ResolvedEndpoint | null;
  isFromNearest: boolean;
  onFieldPress: (field: EndpointField) => void;
  onSwap: () => void;
}

export function EndpointCard({
  from,
  to,
  isFromNearest,
  onFieldPress,
  onSwap,
}: EndpointCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.fill}>
        <FieldRow field="from" value={from} isNearest={isFromNearest} onPress={onFieldPress} />
        <Divider />
        <FieldRow field="to" value={to} onPress={onFieldPress} />
      </View>
      <IconButton
        icon="swap-vertical"
        variant="muted"
        label={t('departure.swap')}
        isDisabled={!from && !to}
        onPress={onSwap}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  field: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 11 },
  fill: { flex: 1 },
});
