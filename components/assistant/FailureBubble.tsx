import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useFontScale';
import type { ChatFailure } from '@/models/chat';

import { Bubble } from './Bubble';
import { BubbleLink } from './BubbleLink';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

interface FailureBubbleProps {
  failure: ChatFailure;
  /** Absent when no question is waiting for a reply. */
  onRetry?: () => void;
}

export function FailureBubble({ failure, onRetry }: FailureBubbleProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const message = t(`assistant.failures.${failure}`);
  const isOffline = failure === 'offline';
  useAnnouncement(message);

  return (
    <Bubble>
      <View style={styles.title}>
        <Icon name={isOffline ? 'cloud-offline' : 'alert-circle'} colour="warning" />
        <AppText variant="row" style={styles.titleText}>
          {message}
        </AppText>
      </View>
      {isOffline && (
        <>
          {!isLargeText && <AppText colour="textSecondary">{t('assistant.offlineHint')}</AppText>}
          <BubbleLink
            icon="help-circle"
            label={t('assistant.openFaq')}
            onPress={() => navigation.navigate('Faq')}
          />
        </>
      )}
      {failure === 'refused' ? (
        <BubbleLink
          icon="git-branch"
          label={t('assistant.seeLines')}
          onPress={() => navigation.navigate('Lines')}
        />
      ) : (
        onRetry && (
          <Button
            isCompact
            variant="tinted"
            icon="refresh"
            label={t('common.retry')}
            onPress={onRetry}
          />
        )
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titleText: { flexShrink: 1 },
});
