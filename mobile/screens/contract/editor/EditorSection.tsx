import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import Card from '@/components/Card'
import { setSectionOpen, useEditor, useEditorState } from '@/screens/contract/editor/editorContext'
import PaymentBreakdown from '@/screens/contract/editor/PaymentBreakdown'
import SectionHeader from '@/screens/contract/editor/SectionHeader'
import ContractField from '@/screens/contract/fields/ContractField'
import type { ContractSection } from '@/services/contractTypes'

const EditorSection = ({ section }: { section: ContractSection }) => {
  const { t } = useTranslation()
  const editor = useEditor()
  const isOpen = useEditorState(({ isOpenBySection }) => isOpenBySection[section] ?? false)
  const fields = editor.catalogue.fields.filter((field) => field.section === section)

  return (
    <Card style={styles.card}>
      <SectionHeader
        section={section}
        isOpen={isOpen}
        onPress={() => setSectionOpen(editor, section, !isOpen)}
      />
      {isOpen && (
        <View
          role="group"
          aria-label={t(`contractFields.sections.${section}`)}
          style={styles.fields}
        >
          {section === 'handover' && <PaymentBreakdown />}
          {fields.map((field) => (
            <ContractField key={field.key} field={field} />
          ))}
          {section === 'payment' && <PaymentBreakdown />}
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  fields: { gap: 20, padding: 16, paddingTop: 4 },
})

export default memo(EditorSection)
