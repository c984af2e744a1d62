import type { Line } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FONT_FAMILIES, SPACING } from '@/constants/theme';

import { AppText } from '../ui/AppText';

const BULLET = '• ';
const WORD_PATTERN = /(\d\d:\d\d|[^\s.,:()]+)/;

interface AnswerTextProps {
  text: string;
  lines: readonly Line[];
}

/** Sets times and the short names of lines in bold. */
function Paragraph({ text, lines }: AnswerTextProps): ReactElement {
  const isEmphasized = (part: string): boolean =>
    /^\d\d:\d\d$/.test(part) ||
    (/\D/.test(part) && lines.some(({ shortName }) => shortName === part));

  return (
    <AppText style={styles.paragraph}>
      {text.split(WORD_PATTERN).map((part, index) =>
        isEmphasized(part) ? (
          <AppText key={index} style={styles.bold}>
            {part}
          </AppText>
        ) : (
          part
        ),
      )}
    </AppText>
  );
}

export function AnswerText({ text, lines }: AnswerTextProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="group"
      aria-label={t('assistant.spokenAnswer', { text })}
      style={styles.paragraphs}
    >
      {text.split(/\n+/).map((paragraph, index) => (
        <View key={index} style={styles.row}>
          {paragraph.startsWith(BULLET) && <AppText colour="textSecondary">•</AppText>}
          <Paragraph text={paragraph.replace(BULLET, '')} lines={lines} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: 6 },
  row: { flexDirection: 'row', gap: SPACING.sm },
  paragraph: { flexShrink: 1 },
  bold: { fontFamily: FONT_FAMILIES.extraBold },
});
