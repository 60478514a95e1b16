import { useEffect, useRef, useState } from 'react'
import { AccessibilityInfo, Keyboard } from 'react-native'
import type { TextInputInstance, ViewInstance } from 'react-native'

import i18n from '@/lang/i18n'
import {
  findFollowingField,
  revealField,
  useEditor,
  useEditorState,
} from '@/screens/contract/editor/editorContext'
import type { CatalogueField } from '@/services/contractTypes'
import { reportFocusedField } from '@/stores/contractConnection'
import { getContract } from '@/stores/contracts'

/** Moves to the field on request, reports it as the user's presence, and tracks typing. */
export const useFieldFocus = ({ key, type }: CatalogueField, isEditable: boolean) => {
  const editor = useEditor()
  const { contractId, store } = editor
  const viewRef = useRef<ViewInstance>(null)
  const inputRef = useRef<TextInputInstance>(null)
  const isRequested = useEditorState(({ requestedFieldKey }) => requestedFieldKey === key)
  const isCurrent = useEditorState(({ currentFieldKey }) => currentFieldKey === key)
  const isFocused = useRef(false)
  const [isTyping, setIsTyping] = useState(false)

  useEffect(() => {
    if (!isRequested) {
      return
    }
    // A section that has just opened has no layout before the next frame.
    const frameId = requestAnimationFrame(() => {
      store.setState({ requestedFieldKey: null })
      setIsTyping(false)
      if (isEditable && inputRef.current) {
        inputRef.current.focus()
      } else {
        Keyboard.dismiss()
        AccessibilityInfo.announceForAccessibility(i18n.t(`contractFields.labels.${key}`))
      }
      reportFocusedField(contractId, isEditable ? key : null)
      if (viewRef.current) {
        editor.scrollToView(viewRef.current)
      }
    })
    return () => cancelAnimationFrame(frameId)
  }, [isRequested, isEditable, editor, contractId, store, key])

  const enterField = (): void => {
    if (isEditable) {
      store.setState({ currentFieldKey: key })
      reportFocusedField(contractId, key)
    }
  }

  const leaveField = (): void => {
    isFocused.current = false
    setIsTyping(false)
    if (store.getState().currentFieldKey === key) {
      reportFocusedField(contractId, null)
    }
  }

  // Unlike the system's "next", this stops at choices and dates, and opens the next section.
  const revealFollowingField = (): void => {
    const { visibleFieldKeys = [], editableFieldKeys = [] } = getContract(contractId) ?? {}
    const candidateKeys = editableFieldKeys.filter((fieldKey) =>
      visibleFieldKeys.includes(fieldKey),
    )
    const followingField = findFollowingField(editor, candidateKeys)
    if (followingField) {
      revealField(editor, followingField.key)
    } else {
      Keyboard.dismiss()
    }
  }

  return {
    viewRef,
    isCurrent,
    /** True from the first keystroke until the user leaves the field or asks for the next one. */
    isTyping,
    recordChange: (): void => {
      setIsTyping(isFocused.current)
      enterField()
    },
    textProps: {
      ref: inputRef,
      onFocus: (): void => {
        isFocused.current = true
        enterField()
      },
      onBlur: leaveField,
      ...(type !== 'multiline' && {
        returnKeyType: 'next' as const,
        onSubmitEditing: revealFollowingField,
      }),
    },
  }
}
