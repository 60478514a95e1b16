import { createCheck, createItem } from '@/__tests__/support/checks'
import { CHECKLIST } from '@/config/checklist'
import germanChecklist from '@/lang/de/checklist'
import { applyItemUpdate, mergeItemUpdates } from '@/utils/checkItemUpdates'
import {
  countStatuses,
  findCurrentIndex,
  getVerdict,
  listApplicableEntries,
  listDefectsInGerman,
  listSteps,
} from '@/utils/checks'

describe('checklist', () => {
  test('has 88 items', () => {
    expect(CHECKLIST).toHaveLength(88)
  })

  test('has texts for each item', () => {
    expect(CHECKLIST.map(({ key }) => key)).toEqual(Object.keys(germanChecklist))
  })

  test.each([
    ['petrol', 'manual', 78],
    ['hybrid', 'automatic', 77],
    ['plugInHybrid', 'automatic', 87],
    ['electric', 'automatic', 77],
    ['electric', 'manual', 77],
  ])('%s with gearbox %s has %i items', (drivetrain, gearbox, expectedCount) => {
    expect(listApplicableEntries({ drivetrain, gearbox })).toHaveLength(expectedCount)
  })

  test('an answer to an item that no longer applies is not counted', () => {
    const check = createCheck({ gearbox: 'automatic', items: [createItem('clutch', 'defect')] })

    expect(countStatuses(listSteps(check)).defect).toBe(0)
  })

  test('another phone resumes after the last answered step', () => {
    const steps = listSteps(createCheck({ items: [createItem('sellerIdentity', 'ok')] }))

    expect(steps[findCurrentIndex(steps, undefined)].key).toBe('vinMatch')
  })
})

describe('findings', () => {
  test.each([
    [[], { kind: 'incomplete', count: 78 }],
    [CHECKLIST.map(({ key }) => createItem(key, 'ok')), { kind: 'clear', count: 0 }],
    [
      [createItem('glass', 'defect'), createItem('braking', 'notice')],
      { kind: 'defects', count: 1 },
    ],
    [
      [createItem('glass', 'defect'), createItem('braking', 'defect')],
      { kind: 'critical', count: 1 },
    ],
  ])('the verdict follows the worst answer (case %#)', (items, expectedVerdict) => {
    expect(getVerdict(listSteps(createCheck({ items })))).toEqual(expectedVerdict)
  })

  test('defects are listed in German, critical ones first, with notes as typed', () => {
    const items = [
      createItem('glass', 'defect', { note: 'chip on the left' }),
      createItem('rims', 'notice'),
      createItem('braking', 'defect'),
    ]

    expect(listDefectsInGerman(createCheck({ items }))).toEqual([
      'Bremswirkung',
      'Scheiben: chip on the left',
    ])
  })
})

describe('item updates', () => {
  test('a photo that is added and then removed is never sent as added', () => {
    const update = mergeItemUpdates(
      { addedAttachmentIds: ['a', 'b'] },
      { removedAttachmentIds: ['a'] },
    )

    expect(update.addedAttachmentIds).toEqual(['b'])
  })

  test("a queued update keeps another phone's note and photo", () => {
    const item = createItem('glass', 'notice', { note: 'Chip', attachmentIds: ['a'] })
    const update = { category: 'body', status: 'defect', addedAttachmentIds: ['b'] }

    const { items } = applyItemUpdate(createCheck({ items: [item] }), 'glass', update)

    expect(items).toEqual([{ ...item, status: 'defect', attachmentIds: ['a', 'b'] }])
  })
})
