import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { AppText } from '@/components/ui/AppText';
import { FONT_FAMILIES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const OPENABLE_URL_PATTERN = /^(https?|mailto|tel):/i;

/** Text goes through `AppText`, which applies the font scale. Images would contact other hosts. */
const RULES: RenderRules = {
  textgroup: (node, children) => <AppText key={node.key}>{children}</AppText>,
  list_item: (node, children, [list]) => (
    <View key={node.key} style={styles.listItem}>
      <AppText colour="textSecondary">
        {list?.type === 'ordered_list'
          ? `${Number(list.attributes.start ?? 1) + node.index}.`
          : '•'}
      </AppText>
      <View style={styles.listItemContent}>{children}</View>
    </View>
  ),
  image: () => null,
};

export function FaqAnswer({ markdown }: { markdown: string }): ReactElement {
  const { colours } = useTheme();
  const bold = { fontFamily: FONT_FAMILIES.bold };
  const block = { backgroundColor: colours.surfaceMuted, color: colours.text, padding: SPACING.sm };
  return (
    <Markdown
      rules={RULES}
      mergeStyle={false}
      onLinkPress={(url) => OPENABLE_URL_PATTERN.test(url)}
      style={{
        // Each entry replaces the library's default, which has fixed sizes and light colours.
        body: { gap: SPACING.md },
        strong: bold,
        heading1: bold,
        heading2: bold,
        heading3: bold,
        heading4: bold,
        heading5: bold,
        heading6: bold,
        paragraph: {},
        table: {},
        hr: { height: 1, backgroundColor: colours.border },
        code_inline: bold,
        th: { flex: 1, ...bold },
        td: { flex: 1 },
        tr: { flexDirection: 'row', gap: SPACING.sm },
        em: { fontStyle: 'italic' },
        link: { color: colours.primary, textDecorationLine: 'underline' },
        blockquote: block,
        fence: block,
        code_block: block,
      }}
    >
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  listItemContent: { flex: 1 },
});
