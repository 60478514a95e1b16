import { createCheck, createItem } from '@/__tests__/support/checks'
import { renderCheckReport } from '@/pdf/checkReport'

test('the report escapes the title and the notes', () => {
  const items = [createItem('glass', 'defect', { note: '<script>alert(1)</script>' })]

  const markup = String(renderCheckReport(createCheck({ title: '<GmbH>', items }), {}))

  expect(markup).not.toMatch(/<script>|<GmbH>/)
})

test('the report names a critical defect before an earlier ordinary one', () => {
  const items = [createItem('glass', 'defect'), createItem('braking', 'defect')]

  const markup = String(renderCheckReport(createCheck({ items }), {}))

  expect(markup).toMatch(/1 kritischer Mangel.*Bremswirkung.*Weitere Mängel.*Scheiben/s)
})
