import auth from '@/lang/en/auth'
import billing from '@/lang/en/billing'
import calendar from '@/lang/en/calendar'
import checks from '@/lang/en/checks'
import common from '@/lang/en/common'
import contract from '@/lang/en/contract'
import contractFields from '@/lang/en/contractFields'
import documents from '@/lang/en/documents'
import files from '@/lang/en/files'
import garage from '@/lang/en/garage'
import guide from '@/lang/en/guide'
import passkeys from '@/lang/en/passkeys'
import serviceBook from '@/lang/en/serviceBook'
import settings from '@/lang/en/settings'
import signing from '@/lang/en/signing'
import tools from '@/lang/en/tools'
import transfers from '@/lang/en/transfers'

export default {
  auth,
  billing,
  calendar,
  checks,
  common,
  contract,
  contractFields,
  documents,
  files,
  garage,
  guide,
  passkeys,
  serviceBook,
  settings,
  signing,
  tools,
  transfers,
}
