import type { PickedFile } from '@/device/imagePicker'

/** Opens the browser's file dialog, which Playwright answers through its "filechooser" event. */
export const chooseFiles = (accept: string, allowsMultiple: boolean): Promise<PickedFile[]> =>
  new Promise((resolve) => {
    const input = document.createElement('input')
    Object.assign(input, { type: 'file', accept, multiple: allowsMultiple, hidden: true })
    const resolveSelection = (): void => {
      input.remove()
      resolve(
        [...(input.files ?? [])].map((file) => ({
          uri: URL.createObjectURL(file),
          pdfName:
            accept.includes('pdf') && file.type === 'application/pdf' ? file.name : undefined,
        })),
      )
    }
    input.addEventListener('change', resolveSelection)
    input.addEventListener('cancel', resolveSelection)
    document.body.append(input)
    input.click()
  })
