import { Stack } from '@/navigation/stack'
import ArticleScreen from '@/screens/guide/ArticleScreen'
import SettingsScreen from '@/screens/settings/SettingsScreen'

export type PublicParamList = {
  Article: { articleId: string }
  Settings: undefined
}

/** The screens that a guest can open too. */
export const publicScreens = (
  <>
    <Stack.Screen name="Article" component={ArticleScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </>
)
