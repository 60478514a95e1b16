import type { Device } from '@/device/Device'

let device: Device | undefined

export const setDevice = (nextDevice: Device): void => {
  device = nextDevice
}

/** Returns the capabilities that the entry point passed to `App`. */
export const getDevice = (): Device => {
  if (!device) {
    throw new Error('getDevice was called before App received its device prop')
  }
  return device
}
