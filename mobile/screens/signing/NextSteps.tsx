import { useTranslation } from 'react-i18next'

import Banner from '@/components/Banner'
import Card from '@/components/Card'
import SectionHeading from '@/components/SectionHeading'
import { useAction } from '@/hooks/useAction'
import NextStepRow from '@/screens/signing/NextStepRow'
import { useNextSteps } from '@/screens/signing/useNextSteps'
import type { Schemas } from '@/services/apiTypes'
import type { Contract } from '@/services/contractTypes'
import { setStepDone } from '@/stores/afterSale'
import { useOpenTransfers } from '@/stores/transfers'
import { isHandoverOutstanding } from '@/utils/contracts'
import { formatDate, joinDetails } from '@/utils/format'

interface NextStepsProps {
  contract: Contract
  soldVehicle: Schemas['SoldVehicle']
}

const NextSteps = ({ contract, soldVehicle }: NextStepsProps) => {
  const { t } = useTranslation()
  const steps = useNextSteps(contract, soldVehicle)
  const isHistoryWaiting = useOpenTransfers('incoming').some(
    ({ contractId }) => contractId === contract.id,
  )
  // Adding the vehicle redeems the waiting transfer.
  const acceptHistory = useAction(async () =>
    steps.find(({ key }) => key === 'addVehicle')?.perform(),
  )
  if (steps.length === 0) {
    return null
  }
  const doneCount = steps.filter(({ isDone }) => isDone).length

  return (
    <>
      <SectionHeading
        title={joinDetails(
          t(`signing.nextSteps.${isHandoverOutstanding(contract) ? 'afterHandover' : 'title'}`),
          t('signing.nextSteps.progress', { doneCount, stepCount: steps.length }),
        )}
      />
      {isHistoryWaiting && (
        <Banner
          tone="ok"
          icon="book-arrow-down-outline"
          message={t('signing.nextSteps.historyWaiting')}
          actionLabel={t(
            acceptHistory.isPending ? 'common.loading' : 'signing.nextSteps.acceptHistory',
          )}
          onPress={acceptHistory.run}
        />
      )}
      <Card isDivided>
        {steps.map(({ key, isDone, dueDate, perform }) => (
          <NextStepRow
            key={key}
            title={t(`signing.nextSteps.${key}.title`)}
            subtitle={t(`signing.nextSteps.${key}.text`, { date: dueDate && formatDate(dueDate) })}
            isDone={isDone}
            onToggle={() => setStepDone(contract.id, key, !isDone)}
            onPerform={perform}
          />
        ))}
      </Card>
    </>
  )
}

export default NextSteps
