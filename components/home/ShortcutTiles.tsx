import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const SHORTCUTS = [
  { route: 'Lines', icon: 'git-branch' },
  { route: 'AirportShuttle', icon: 'airplane' },
  { route: 'Faq', icon: 'help-circle' },
] as const;

export function ShortcutTiles(): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ route, icon }) => (
        <Touchable
          key={route}
          label={t(`home.shortcuts.${route}`)}
          onPress={() => navigation.navigate(route)}
          style={[styles.tile, { backgroundColor: colours.primaryTint }]}
        >
          <Icon name={icon} size={18} colour="primary" />
          <AppText variant="label">{t(`home.shortcuts.${route}`)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.sm,
    borderRadius: RADII.card,
  },
});
