/** The persisted form of a write, and the rule that orders writes. */

export interface QueuedWrite<TPayload = unknown> {
  id: string
  sequence: number
  /** Selects the handler. Stored on the phone, so a released type is never renamed. */
  type: string
  /** The contract, vehicle or check. A partition sends one write at a time, oldest first. */
  partitionKey: string
  recordId: string
  createsRecord?: boolean
  /** Records that must exist on the server first, such as an entry's vehicle and attachments. */
  dependencyIds?: string[]
  payload: TPayload
  refusal?: { errorCode: string; message: string; fieldErrors: Record<string, string> }
}

/**
 * Returns the oldest sendable write of each partition; `writes` is in sequence order. A refused
 * write holds back later writes of its record and, if it creates the record, its dependants.
 */
export const selectSendableWrites = (writes: QueuedWrite[]): QueuedWrite[] => {
  const uncreatedIds = new Set(
    writes.filter(({ createsRecord }) => createsRecord).map(({ recordId }) => recordId),
  )
  const earlierRecordIds = new Set<string>()
  const writeByPartition = new Map<string, QueuedWrite>()
  for (const write of writes) {
    const isBlocked =
      write.refusal !== undefined ||
      earlierRecordIds.has(write.recordId) ||
      write.dependencyIds?.some((id) => uncreatedIds.has(id))
    if (!isBlocked && !writeByPartition.has(write.partitionKey)) {
      writeByPartition.set(write.partitionKey, write)
    }
    earlierRecordIds.add(write.recordId)
  }
  return [...writeByPartition.values()]
}
