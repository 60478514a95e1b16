import { createContext, use } from 'react'
import type { ViewInstance } from 'react-native'
import { createStore, useStore } from 'zustand'
import type { StoreApi } from 'zustand'

import type {
  CatalogueField,
  ContractCatalogue,
  ContractFieldKey,
  ContractSection,
} from '@/services/contractTypes'

interface EditorState {
  isOpenBySection: Partial<Record<ContractSection, boolean>>
  /** The field that the user last entered or was taken to. */
  currentFieldKey: ContractFieldKey | null
  /** The field that still has to scroll into view and take the focus. */
  requestedFieldKey: ContractFieldKey | null
}

/** Stable for the life of an editor. What changes is in `store`, so that readers can select. */
export interface Editor {
  contractId: string
  catalogue: ContractCatalogue
  store: StoreApi<EditorState>
  scrollToView: (view: ViewInstance) => void
}

export const EditorContext = createContext<Editor | null>(null)

export const useEditor = (): Editor => {
  const editor = use(EditorContext)
  if (!editor) {
    throw new Error('useEditor was called outside of EditorContext')
  }
  return editor
}

export const useEditorState = <T>(select: (state: EditorState) => T): T =>
  useStore(useEditor().store, select)

export const createEditorStore = (openSection?: ContractSection): StoreApi<EditorState> =>
  createStore<EditorState>(() => ({
    isOpenBySection: openSection ? { [openSection]: true } : {},
    currentFieldKey: null,
    requestedFieldKey: null,
  }))

export const setSectionOpen = (
  { store }: Editor,
  section: ContractSection,
  isOpen: boolean,
): void =>
  store.setState((state) => ({ isOpenBySection: { ...state.isOpenBySection, [section]: isOpen } }))

/** Opens the field's section, scrolls to the field, and focuses it if it takes typed text. */
export const revealField = (editor: Editor, fieldKey: ContractFieldKey): void => {
  const field = editor.catalogue.fields.find(({ key }) => key === fieldKey)
  if (field) {
    setSectionOpen(editor, field.section, true)
    editor.store.setState({ currentFieldKey: fieldKey, requestedFieldKey: fieldKey })
  }
}

/** Returns the first of `candidateKeys` after the current field, in display order. */
export const findFollowingField = (
  { catalogue, store }: Editor,
  candidateKeys: ContractFieldKey[],
): CatalogueField | undefined => {
  const { currentFieldKey } = store.getState()
  const currentIndex = catalogue.fields.findIndex(({ key }) => key === currentFieldKey)
  return catalogue.fields.slice(currentIndex + 1).find(({ key }) => candidateKeys.includes(key))
}
