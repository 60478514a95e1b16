import { zodResolver } from '@hookform/resolvers/zod'
import { randomUUID } from 'expo-crypto'
import { useEffect, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Screen from '@/components/Screen'
import WriteStatus from '@/components/WriteStatus'
import { useAction } from '@/hooks/useAction'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { buildServiceEntryInput, serviceEntrySchema } from '@/models/serviceEntryForm'
import type { ServiceEntryFormOutput } from '@/models/serviceEntryForm'
import type { ScreenProps } from '@/navigation/types'
import { confirmMileage } from '@/screens/serviceBook/confirmMileage'
import ServiceEntryFields from '@/screens/serviceBook/ServiceEntryFields'
import type { ServiceEntry } from '@/services/serviceEntryService'
import { serviceEntries, useServiceEntries } from '@/stores/serviceEntries'
import { correctServiceEntry, discardUnsavedAttachments } from '@/stores/serviceEntryEdits'
import { formatDistance } from '@/utils/format'
import { playHaptic } from '@/utils/haptics'
import { showToast } from '@/utils/toast'

const ServiceEntryFormScreen = ({ navigation, route }: ScreenProps<'ServiceEntryForm'>) => {
  const { vehicleId, draft } = route.params
  const { t } = useTranslation()
  // Fixed for the life of the form, so that a second save creates no second entry.
  const [entryId] = useState(() => route.params.entryId ?? randomUUID())
  const [original] = useState(() => route.params.original ?? serviceEntries.getRecord(entryId))
  const entries = useServiceEntries(vehicleId)
  const form = useForm({
    resolver: zodResolver(serviceEntrySchema),
    defaultValues: buildServiceEntryInput(original),
    // A restored draft counts as an edit, so leaving the form asks first.
    values: draft,
    resetOptions: { keepDefaultValues: true },
  })
  const { getValues } = form
  const allowLeaving = useDiscardGuard(form.formState.isDirty)

  useEffect(
    () => () => void discardUnsavedAttachments(entryId, getValues('attachments')),
    [entryId, getValues],
  )

  const saveEntry = async (values: ServiceEntryFormOutput): Promise<void> => {
    const entry: ServiceEntry = {
      id: entryId,
      vehicleId,
      isFromPreviousOwner: false,
      isEditedAfterTransfer: false,
      createdAt: new Date().toISOString(),
      ...original,
      ...values,
    }
    // A reading that was confirmed once is not questioned again.
    const isReadingUnchanged =
      original?.date === entry.date && original.mileageKm === entry.mileageKm
    Keyboard.dismiss()
    if (!isReadingUnchanged && !(await confirmMileage(entry, entries))) {
      form.setFocus('mileageKm')
      return
    }
    await (original ? correctServiceEntry(original, values) : serviceEntries.createRecord(entry))
    allowLeaving()
    navigation.goBack()
    showToast(t('serviceBook.entry.saved'))
  }

  const save = useAction(form.handleSubmit(saveEntry, () => playHaptic('error')))
  const latestEntry = original ? undefined : entries.at(0)

  return (
    <Screen
      title={t(`serviceBook.entry.${original ? 'editTitle' : 'newTitle'}`)}
      footer={<Button label={t('common.save')} isLoading={save.isPending} onPress={save.run} />}
    >
      <WriteStatus recordId={entryId} />
      {original?.isFromPreviousOwner && <Banner message={t('serviceBook.entry.editNotice')} />}
      <ServiceEntryFields
        control={form.control}
        getPickOrigin={() => ({
          screen: 'ServiceEntryForm',
          vehicleId,
          entryId,
          original,
          draft: getValues(),
        })}
        mileageHint={
          latestEntry &&
          t('serviceBook.entry.lastMileage', { mileage: formatDistance(latestEntry.mileageKm) })
        }
      />
    </Screen>
  )
}

export default ServiceEntryFormScreen
