import { z } from 'zod'

import i18n from '@/lang/i18n'

export const signInSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: () => i18n.t('auth.emailInvalid') })),
})

export type SignInForm = z.infer<typeof signInSchema>
