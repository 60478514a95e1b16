import { create } from 'zustand'

import { addSessionEndListener } from '@/stores/session'

export interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

interface DialogState {
  openDialog: (Confirmation & { close: (isConfirmed: boolean) => void }) | null
}

export const useDialog = create<DialogState>(() => ({ openDialog: null }))

// A dialog can name the user's records, and its action must not run in the next session.
addSessionEndListener(() => useDialog.getState().openDialog?.close(false))

/** Shows a dialog and resolves to whether the user confirmed it. */
export const requestConfirmation = (confirmation: Confirmation): Promise<boolean> =>
  new Promise((resolve) => {
    useDialog.getState().openDialog?.close(false)
    const close = (isConfirmed: boolean): void => {
      useDialog.setState({ openDialog: null })
      resolve(isConfirmed)
    }
    useDialog.setState({ openDialog: { ...confirmation, close } })
  })
