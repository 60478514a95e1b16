import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { requirePremium } from '@/navigation/requirePremium'
import type { Schemas } from '@/services/apiTypes'
import type { Contract, SaleNoticeKind } from '@/services/contractTypes'
import {
  addBoughtVehicle,
  addInspectionReminder,
  addReregistrationReminder,
  disableReminders,
  findSoldVehicle,
  setStepDone,
} from '@/stores/afterSale'
import { useTransfers } from '@/stores/transfers'
import { vehicles } from '@/stores/vehicles'
import { showToast } from '@/utils/toast'

type StepKey = Schemas['NextStepKey']

interface StepDetails {
  perform: () => Promise<void> | void
  dueDate?: string
}

interface NextStep extends StepDetails {
  key: StepKey
  isDone: boolean
}

/** Returns the user's steps that apply now, each with the function that performs it. */
export const useNextSteps = (
  contract: Contract,
  soldVehicle: Schemas['SoldVehicle'],
): NextStep[] => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const contractId = contract.id
  const vehicleId = findSoldVehicle(vehicles.useRecords(), contract)?.id
  const hasSentHistory = useTransfers().some(
    (transfer) => transfer.contractId === contractId && transfer.direction === 'outgoing',
  )
  const { inspectionDueDate, reregistrationDueDate } = soldVehicle

  const sendHistory = async (soldVehicleId: string): Promise<void> => {
    // A buyer without an account in this contract gets a code instead.
    const hasBuyerAccount = contract.hasGuest && !contract.hasDeletedParty
    if (await requirePremium()) {
      navigation.navigate('SendHistory', {
        vehicleId: soldVehicleId,
        contractId: hasBuyerAccount ? contractId : undefined,
      })
    }
  }

  const disableVehicleReminders = async (soldVehicleId: string): Promise<void> => {
    await disableReminders(soldVehicleId)
    await setStepDone(contractId, 'disableReminders')
    showToast(t('signing.nextSteps.remindersDisabled'))
  }

  const addAndOpenVehicle = async (): Promise<void> => {
    const boughtVehicleId = await addBoughtVehicle(contractId, soldVehicle)
    navigation.navigate('VehicleDetail', { vehicleId: boughtVehicleId })
  }

  const buildReminderStep = (
    key: StepKey,
    addReminder: typeof addInspectionReminder,
    dueDate: string,
  ): StepDetails => ({
    dueDate,
    perform: async () => {
      await addReminder(vehicleId ?? (await addBoughtVehicle(contractId, soldVehicle)), dueDate)
      await setStepDone(contractId, key)
      showToast(t('signing.nextSteps.reminderAdded'))
    },
  })

  const buildNoticeStep = (notice: SaleNoticeKind): StepDetails => ({
    perform: () => navigation.navigate('ContractPreview', { contractId, notice }),
  })

  // Null for a step that does not apply, such as reminders for a car that is in no garage.
  const detailsByKey: Record<StepKey, StepDetails | null> = {
    notifyRegistrationOffice: buildNoticeStep('registrationOffice'),
    notifyInsurer: buildNoticeStep('insurer'),
    // The server refuses a transfer through a contract whose amendment is open.
    transferServiceHistory:
      vehicleId && !contract.isAmending ? { perform: () => sendHistory(vehicleId) } : null,
    disableReminders: vehicleId ? { perform: () => disableVehicleReminders(vehicleId) } : null,
    addVehicle: { perform: addAndOpenVehicle },
    remindReregistration: reregistrationDueDate
      ? buildReminderStep('remindReregistration', addReregistrationReminder, reregistrationDueDate)
      : null,
    remindInspection: buildReminderStep(
      'remindInspection',
      addInspectionReminder,
      inspectionDueDate,
    ),
  }

  return contract.nextSteps.flatMap(({ key, isDone }) => {
    const details = detailsByKey[key]
    const isHistorySent = key === 'transferServiceHistory' && hasSentHistory
    return details ? [{ ...details, key, isDone: isDone || isHistorySent }] : []
  })
}
