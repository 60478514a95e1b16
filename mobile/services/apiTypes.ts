import type { components } from '@/services/api.generated'

export type Schemas = components['schemas']
export type User = Schemas['UserResponse']
export type Locale = User['locale']
