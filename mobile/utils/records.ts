export const listIds = (records: { id: string }[]): string[] => records.map(({ id }) => id)

/** The values that differ from `record`, so that an edit keeps another phone's other changes. */
export const pickChanges = <T extends object>(record: NoInfer<T>, values: T): Partial<T> =>
  Object.fromEntries(
    Object.entries(values).filter(([key, value]) => record[key as keyof T] !== value),
  ) as Partial<T>
