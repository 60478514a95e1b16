import auth from '@/lang/de/auth'
import billing from '@/lang/de/billing'
import calendar from '@/lang/de/calendar'
import checks from '@/lang/de/checks'
import common from '@/lang/de/common'
import contract from '@/lang/de/contract'
import contractFields from '@/lang/de/contractFields'
import documents from '@/lang/de/documents'
import files from '@/lang/de/files'
import garage from '@/lang/de/garage'
import guide from '@/lang/de/guide'
import passkeys from '@/lang/de/passkeys'
import serviceBook from '@/lang/de/serviceBook'
import settings from '@/lang/de/settings'
import signing from '@/lang/de/signing'
import tools from '@/lang/de/tools'
import transfers from '@/lang/de/transfers'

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
