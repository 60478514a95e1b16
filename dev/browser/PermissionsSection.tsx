import { useState } from 'react'

import ChoiceGroup from '@/components/ChoiceGroup'

import { isPermissionDenied, PERMISSIONS, setPermissionDenied } from './permissions'
import type { Permission } from './permissions'

const listDeniedPermissions = (): Permission[] => PERMISSIONS.filter(isPermissionDenied)

const PermissionsSection = () => {
  const [deniedPermissions, setDeniedPermissions] = useState(listDeniedPermissions)

  const togglePermission = (permission: Permission): void => {
    setPermissionDenied(permission, !isPermissionDenied(permission))
    setDeniedPermissions(listDeniedPermissions())
  }

  return (
    <ChoiceGroup
      label="Denied permissions"
      choices={PERMISSIONS.map((value) => ({ value, label: value }))}
      value={deniedPermissions}
      onSelect={togglePermission}
    />
  )
}

export default PermissionsSection
