import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Composer } from '@/components/assistant/Composer';
import { MessageList } from '@/components/assistant/MessageList';
import { FeedGate } from '@/components/transit/FeedGate';
import { StaleFeedBanner } from '@/components/transit/StaleFeedBanner';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Mascot } from '@/components/ui/Mascot';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useIsOnline } from '@/hooks/useIsOnline';

function AssistantTitle(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.title}>
      <Mascot size={48} />
      <View style={styles.name}>
        <AppText role="heading" variant="heading">
          {t('assistant.name')}
        </AppText>
        {!isLargeText && (
          <AppText variant="caption" colour="textSecondary">
            {t('assistant.subtitle')}
          </AppText>
        )}
      </View>
      <IconButton
        icon="help-circle-outline"
        label={t('faq.title')}
        onPress={() => navigation.navigate('Faq')}
      />
    </View>
  );
}

export function AssistantScreen(): ReactElement {
  const isOnline = useIsOnline();
  const header = (
    <>
      <AssistantTitle />
      {isOnline && <StaleFeedBanner />}
    </>
  );

  return (
    <FeedGate header={header} skeleton={<Skeleton rowCounts={[1]} />}>
      {(feedData) => (
        <Screen header={header} isScrollable={false}>
          <Divider />
          <MessageList {...feedData} />
          <Composer {...feedData} />
        </Screen>
      )}
    </FeedGate>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
