import { useEffect, useState } from 'react'

import Card from '@/components/Card'
import ListRow from '@/components/ListRow'
import SectionHeading from '@/components/SectionHeading'
import type { ScheduledNotification } from '@/device/notifications'
import { getDevice } from '@/device/registry'
import { formatDate } from '@/utils/format'

const NotificationsSection = () => {
  const [notifications, setNotifications] = useState<ScheduledNotification[]>([])

  useEffect(() => {
    void getDevice().notifications.listScheduled().then(setNotifications)
  }, [])

  const sortedNotifications = [...notifications].sort((a, b) =>
    a.triggerTime.localeCompare(b.triggerTime),
  )

  return (
    <>
      <SectionHeading title={`Scheduled notifications (${notifications.length})`} />
      {notifications.length > 0 && (
        <Card isDivided>
          {sortedNotifications.map(({ id, title, body, triggerTime }) => (
            <ListRow
              key={id}
              icon="bell-outline"
              title={formatDate(triggerTime, 'dateTime')}
              subtitle={`${title}\n${body}`}
            />
          ))}
        </Card>
      )}
    </>
  )
}

export default NotificationsSection
