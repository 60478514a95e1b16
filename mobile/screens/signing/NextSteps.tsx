import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import Banner from '@/components/Banner'
import Card from '@/components/Card'
import SectionHeading from '@/components/SectionHeading'
import { useAction } from '@/hooks/useAction'
import { requirePremium } from '@/navigation/requirePremium'
import NextStepRow from '@/screens/signing/NextStepRow'
import type { Schemas } from '@/services/apiTypes'
import type { Contract } from '@/services/contractTypes'
import {
  addBoughtVehicle,
  addInspectionReminder,
  addReregistrationReminder,
  disableReminders,
  findSoldVehicle,
  setStepDone,
} from '@/stores/afterSale'
import { useOpenTransfers, useTransfers } from '@/stores/transfers'
import { vehicles } from '@/stores/vehicles'
import { formatDate, joinDetails } from '@/utils/format'
import { showToast } from '@/utils/toast'

type StepKey = Schemas['NextStepKey']
type StepAction = () => Promise<void> | void

interface NextStepsProps {
  contract: Contract
  soldVehicle: Schemas['SoldVehicle']
}

const NextSteps = ({ contract, soldVehicle }: NextStepsProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const contractId = contract.id
  const vehicleId = findSoldVehicle(vehicles.useRecords(), contract)?.id
  const waitingTransfer = useOpenTransfers('incoming').find(
    (transfer) => transfer.contractId === contractId,
  )
  const hasSentHistory = useTransfers().some(
    (transfer) => transfer.contractId === contractId && transfer.direction === 'outgoing',
  )
  const { inspectionDueDate, reregistrationDueDate } = soldVehicle

  const addVehicle = (): Promise<string> => addBoughtVehicle(contractId, soldVehicle)
  const addAndOpenVehicle = async (): Promise<void> => {
    navigation.navigate('VehicleDetail', { vehicleId: await addVehicle() })
  }
  const acceptHistory = useAction(addAndOpenVehicle)
  const finishStep = async (key: StepKey, message: string): Promise<void> => {
    await setStepDone(contractId, key)
    showToast(message)
  }

  // A step without an action does not apply, such as reminders for a car that is in no garage.
  const actionByKey: Record<StepKey, StepAction | null> = {
    notifyRegistrationOffice: () =>
      navigation.navigate('ContractPreview', { contractId, notice: 'registrationOffice' }),
    notifyInsurer: () => navigation.navigate('ContractPreview', { contractId, notice: 'insurer' }),
    transferServiceHistory: vehicleId
      ? async () => {
          if (await requirePremium()) {
            // The buyer of a solo contract has no account to address, and gets a code instead.
            navigation.navigate(
              'SendHistory',
              contract.hasGuest ? { vehicleId, contractId } : { vehicleId },
            )
          }
        }
      : null,
    disableReminders: vehicleId
      ? async () => {
          await disableReminders(vehicleId)
          await finishStep('disableReminders', t('signing.nextSteps.remindersDisabled'))
        }
      : null,
    addVehicle: addAndOpenVehicle,
    remindReregistration: reregistrationDueDate
      ? async () => {
          await addReregistrationReminder(await addVehicle(), reregistrationDueDate)
          await finishStep('remindReregistration', t('signing.nextSteps.reminderAdded'))
        }
      : null,
    remindInspection: async () => {
      await addInspectionReminder(await addVehicle(), inspectionDueDate)
      await finishStep('remindInspection', t('signing.nextSteps.reminderAdded'))
    },
  }
  const dueDateByKey: Partial<Record<StepKey, string | null>> = {
    remindInspection: inspectionDueDate,
    remindReregistration: reregistrationDueDate,
  }

  const steps = contract.nextSteps.flatMap(({ key, isDone }) => {
    const perform = actionByKey[key]
    return perform
      ? [{ key, perform, isDone: isDone || (key === 'transferServiceHistory' && hasSentHistory) }]
      : []
  })
  if (steps.length === 0) {
    return null
  }
  const counts = { doneCount: steps.filter(({ isDone }) => isDone).length, stepCount: steps.length }

  return (
    <>
      <SectionHeading
        title={joinDetails(
          t(
            contract.activeStage === 'handover'
              ? 'signing.nextSteps.afterHandover'
              : 'signing.nextSteps.title',
          ),
          t('signing.nextSteps.progress', counts),
        )}
      />
      {waitingTransfer && (
        <Banner
          tone="ok"
          icon="book-arrow-down-outline"
          message={t('signing.nextSteps.historyWaiting')}
          actionLabel={t('signing.nextSteps.acceptHistory')}
          onPress={acceptHistory.run}
        />
      )}
      <Card isDivided>
        {steps.map(({ key, isDone, perform }) => {
          const dueDate = dueDateByKey[key]
          return (
            <NextStepRow
              key={key}
              title={t(`signing.nextSteps.${key}.title`)}
              subtitle={t(`signing.nextSteps.${key}.text`, {
                date: dueDate && formatDate(dueDate),
              })}
              isDone={isDone}
              onToggle={() => setStepDone(contractId, key, !isDone)}
              onPerform={perform}
            />
          )
        })}
      </Card>
    </>
  )
}

export default NextSteps
