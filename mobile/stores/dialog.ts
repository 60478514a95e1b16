import { create } from 'zustand'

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
