import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';

interface PreferenceCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** The control that sets the preference. */
  children: ReactNode;
}

export function PreferenceCard({
  icon,
  title,
  subtitle,
  children,
}: PreferenceCardProps): ReactElement {
  return (
    <Card>
      <ListRow leading={<IconCircle name={icon} />} title={title} subtitle={subtitle} />
      <View style={styles.control}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
