import { Stack } from '@/navigation/stack'
import CheckComparisonScreen from '@/screens/check/CheckComparisonScreen'
import CheckOverviewScreen from '@/screens/check/CheckOverviewScreen'
import CheckPreparationScreen from '@/screens/check/CheckPreparationScreen'
import CheckResultScreen from '@/screens/check/CheckResultScreen'
import CheckSelectionScreen from '@/screens/check/CheckSelectionScreen'
import CheckSetupScreen from '@/screens/check/CheckSetupScreen'
import CheckStepScreen from '@/screens/check/CheckStepScreen'

export type CheckParamList = {
  /** Without `checkId` it creates a check; open it with `startNewCheck`. */
  CheckSetup: { checkId: string } | undefined
  CheckPreparation: { checkId: string; isNewCheck?: boolean }
  CheckStep: { checkId: string }
  CheckOverview: { checkId: string }
  CheckResult: { checkId: string }
  /** `checkId` is preselected. */
  CheckSelection: { checkId: string } | undefined
  CheckComparison: { checkIds: string[] }
}

export const checkScreens = (
  <>
    <Stack.Screen name="CheckSetup" component={CheckSetupScreen} />
    <Stack.Screen name="CheckPreparation" component={CheckPreparationScreen} />
    <Stack.Screen name="CheckStep" component={CheckStepScreen} />
    <Stack.Screen name="CheckOverview" component={CheckOverviewScreen} />
    <Stack.Screen name="CheckResult" component={CheckResultScreen} />
    <Stack.Screen name="CheckSelection" component={CheckSelectionScreen} />
    <Stack.Screen name="CheckComparison" component={CheckComparisonScreen} />
  </>
)
