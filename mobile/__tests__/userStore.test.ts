import AsyncStorage from '@react-native-async-storage/async-storage'

import { signIn } from '@/__tests__/support/session'
import { createUserStore } from '@/stores/userStore'

const notes = createUserStore('notes')

const writeNotesToDisk = (userId, noteCount) =>
  AsyncStorage.multiSet(
    Array.from({ length: noteCount }, (_, index) => [`user/${userId}/notes/${index}`, `${index}`]),
  )

test('sign-in loads more entries than one read holds', async () => {
  await writeNotesToDisk('user-1', 450)

  await signIn()

  expect(Object.values(notes.getEntries())).toEqual([...Array(450).keys()])
})

test("sign-in does not load another user's entries", async () => {
  await writeNotesToDisk('user-10', 1)

  await signIn({ id: 'user-1' })

  expect(notes.getEntries()).toEqual({})
})
