import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import Markdown from 'react-native-markdown-display'
import type { RenderFunction, RenderRules } from 'react-native-markdown-display'

import AppText from '@/components/AppText'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import { fonts, layout, typography } from '@/config/theme'
import type { Colors, Tone } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'

const LINE_HEIGHT = 25

const createMarkdownStyles = (colors: Colors, tone: Tone) =>
  StyleSheet.create({
    body: { ...typography.input, lineHeight: LINE_HEIGHT, color: colors.text, gap: 12 },
    heading2: { fontFamily: fonts.bold, fontSize: 19, lineHeight: LINE_HEIGHT },
    // A bundled font has one file per weight; a bold weight on top of it falls back on Android.
    strong: { fontFamily: fonts.semibold, fontWeight: 'normal' },
    paragraph: { marginTop: 0, marginBottom: 0 },
    bullet_list: { gap: 8 },
    ordered_list: { gap: 12 },
    tr: { borderBottomWidth: 0, borderTopWidth: 1, borderColor: colors.border },
    thead: { marginTop: -1, backgroundColor: colors.tones.neutral.fill },
    th: { ...typography.captionStrong, color: colors.textSecondary },
    td: typography.body,
    link: { color: colors.tones[tone].text },
  })

const renderCell: RenderFunction = (node, children) => (
  <View key={node.key} style={node.index === 0 ? styles.keyCell : styles.cell}>
    {children}
  </View>
)

const createRules = (colors: Colors, tone: Tone): RenderRules => ({
  textgroup: (node, children, parents) => (
    <AppText
      key={node.key}
      variant="input"
      role={parents[0]?.type === 'heading2' ? 'heading' : undefined}
      style={styles.text}
    >
      {children}
    </AppText>
  ),
  heading2: (node, children) => (
    <View key={node.key} style={styles.heading}>
      {children}
    </View>
  ),
  list_item: (node, children, parents) => (
    <View key={node.key} style={styles.listItem}>
      {parents[0]?.type === 'ordered_list' ? (
        <View style={[styles.marker, { backgroundColor: colors.tones[tone].fill }]}>
          <AppText variant="captionStrong" tone={tone}>
            {node.index + 1}
          </AppText>
        </View>
      ) : (
        <View style={styles.marker}>
          <Icon name="circle-medium" tone={tone} size={18} />
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  ),
  blockquote: (node, children) => (
    <View key={node.key} style={[styles.tip, { backgroundColor: colors.tones[tone].fill }]}>
      <Icon name="lightbulb-on-outline" tone={tone} size={24} />
      <View style={styles.content}>{children}</View>
    </View>
  ),
  table: (node, children) => (
    <Card key={node.key} style={styles.table}>
      {children}
    </Card>
  ),
  th: renderCell,
  td: renderCell,
})

/** Keeps "§" on the line of its number. */
const joinSectionSigns = (markdown: string): string => markdown.replaceAll('§ ', '§\u00a0')

interface ArticleBodyProps {
  markdown: string
  tone: Tone
}

const ArticleBody = ({ markdown, tone }: ArticleBodyProps) => {
  const colors = useColors()
  const markdownProps = useMemo(
    () => ({ style: createMarkdownStyles(colors, tone), rules: createRules(colors, tone) }),
    [colors, tone],
  )

  return <Markdown {...markdownProps}>{joinSectionSigns(markdown)}</Markdown>
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  heading: { marginTop: 12 },
  listItem: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  marker: {
    minWidth: LINE_HEIGHT,
    minHeight: LINE_HEIGHT,
    borderRadius: 999,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1 },
  tip: {
    flexDirection: 'row',
    gap: 12,
    marginVertical: 8,
    padding: 16,
    borderRadius: layout.radius,
  },
  table: { padding: 0, gap: 0 },
  keyCell: { flex: 1, paddingLeft: 12, paddingVertical: 8 },
  cell: { flex: 2.5, paddingHorizontal: 12, paddingVertical: 8 },
})

export default ArticleBody
