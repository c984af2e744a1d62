import { normalizeAccreditationNumber } from '@tukki/transit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Button } from '@/components/ui/Button';
import { IconLabel } from '@/components/ui/IconLabel';
import { RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSignIn } from '@/hooks/useSignIn';
import { useTheme } from '@/hooks/useTheme';

/** Leaves room for the spaces of a pasted number. */
const MAX_INPUT_LENGTH = 32;

export function SignInCard(): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const [input, setInput] = useState('');
  const { signIn, isPending, error, retryAfterMinutes, clearError } = useSignIn();
  const errorMessage = error && t(`auth.errors.${error}`, { minutes: retryAfterMinutes ?? 1 });
  const canRetry = error === 'offline' || error === 'failed';
  useAnnouncement(errorMessage);

  return (
    <View style={[styles.card, { backgroundColor: colours.hero }]}>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading" maxScale={1.3} colour="onHero">
          {t('auth.numberLabel')}
        </AppText>
        <AppText variant="caption" colour="onHeroSecondary">
          {t('auth.numberHint')}
        </AppText>
      </View>
      <AppTextInput
        label={t('auth.numberLabel')}
        variant="section"
        value={input}
        onChangeText={(text) => {
          setInput(normalizeAccreditationNumber(text));
          clearError();
        }}
        onSubmitEditing={() => signIn(input)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        enterKeyHint="go"
        maxLength={MAX_INPUT_LENGTH}
        style={[
          styles.input,
          {
            backgroundColor: colours.surface,
            borderColor: error ? colours.onHeroDanger : colours.heroOverlay,
          },
        ]}
      />
      {errorMessage && (
        <View role="alert">
          <IconLabel icon="alert-circle" colour="onHeroDanger">
            {errorMessage}
          </IconLabel>
        </View>
      )}
      <Button
        variant="accent"
        label={t(canRetry ? 'common.retry' : 'auth.validate')}
        isLoading={isPending}
        onPress={() => signIn(input)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADII.sheet },
  heading: { gap: SPACING.xs },
  input: {
    minHeight: 54,
    paddingHorizontal: SPACING.gutter,
    borderWidth: 2,
    borderRadius: RADII.round,
    letterSpacing: 2,
  },
});
