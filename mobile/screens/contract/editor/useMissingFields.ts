import { useIsConnectionInterrupted } from '@/hooks/useLiveContract'
import { useEditor } from '@/screens/contract/editor/editorContext'
import type { CatalogueField } from '@/services/contractTypes'
import { useQueuedValues } from '@/stores/contractEdits'
import { useContractSelector } from '@/stores/contracts'

/**
 * Returns the fields of both roles that block signing, in display order. The server decides that.
 * While it is unreachable, a queued value counts as valid, so that progress does not stand still.
 */
export const useMissingFields = (): CatalogueField[] => {
  const { contractId, catalogue } = useEditor()
  const isInterrupted = useIsConnectionInterrupted()
  const queuedValues = useQueuedValues(contractId, ({ refusal }) => isInterrupted && !refusal)

  const missingFields = useContractSelector(contractId, ({ fields, missingFieldKeys }) =>
    catalogue.fields.filter(({ key, isRequired, visibleWhen }) => {
      const queuedAnswer = visibleWhen ? queuedValues[visibleWhen.fieldKey] : undefined
      const isEmpty = !(queuedValues[key] ?? fields[key]?.value)?.trim()
      if (queuedAnswer !== undefined) {
        return queuedAnswer === visibleWhen?.value && isRequired && isEmpty
      }
      return key in queuedValues ? isRequired && isEmpty : missingFieldKeys.includes(key)
    }),
  )
  return missingFields ?? []
}
