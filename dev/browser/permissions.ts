/** The answers that the stand-ins give to permission requests. Each is granted until switched. */

export const PERMISSIONS = ['notifications', 'camera', 'gallery'] as const

export type Permission = (typeof PERMISSIONS)[number]

export const isPermissionDenied = (permission: Permission): boolean =>
  localStorage.getItem(`dev/denied/${permission}`) === 'true'

export const setPermissionDenied = (permission: Permission, isDenied: boolean): void =>
  localStorage.setItem(`dev/denied/${permission}`, String(isDenied))
