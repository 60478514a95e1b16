import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useState } from 'react'
import type { ComponentType } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import type { IconName } from '@/components/Icon'
import Screen from '@/components/Screen'
import SignInPrompt from '@/components/SignInPrompt'
import { fonts, layout } from '@/config/theme'
import { useColors } from '@/hooks/useTheme'
import SignedInEffects from '@/navigation/SignedInEffects'
import type { TabParamList } from '@/navigation/types'
import CalendarScreen from '@/screens/calendar/CalendarScreen'
import DocumentsScreen from '@/screens/documents/DocumentsScreen'
import GarageScreen from '@/screens/garage/GarageScreen'
import GuideScreen from '@/screens/guide/GuideScreen'
import ToolsScreen from '@/screens/tools/ToolsScreen'
import { useIsSignedIn } from '@/stores/session'

const NARROW_SCREEN_WIDTH = 360
// On a narrower screen, equal tabs leave no gap between two long labels.
const MIN_WIDTH_FOR_EQUAL_TABS = 390
const TAB_PADDING_IN_CHARACTERS = 2

interface TabDefinition {
  name: keyof TabParamList
  Content: ComponentType
  icon: IconName
  activeIcon: IconName
}

const TABS: TabDefinition[] = [
  { name: 'Garage', Content: GarageScreen, icon: 'garage-variant', activeIcon: 'garage-variant' },
  {
    name: 'Calendar',
    Content: CalendarScreen,
    icon: 'calendar-month-outline',
    activeIcon: 'calendar-month',
  },
  { name: 'Tools', Content: ToolsScreen, icon: 'file-sign', activeIcon: 'file-sign' },
  { name: 'Documents', Content: DocumentsScreen, icon: 'folder-outline', activeIcon: 'folder' },
  {
    name: 'Guide',
    Content: GuideScreen,
    icon: 'book-open-page-variant-outline',
    activeIcon: 'book-open-page-variant',
  },
]

const Tab = createBottomTabNavigator<TabParamList>()

const TabNavigator = () => {
  const { t } = useTranslation()
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  const isSignedIn = useIsSignedIn()
  const [initialRouteName] = useState<keyof TabParamList>(isSignedIn ? 'Garage' : 'Guide')
  const getTabWeight = (label: string): number =>
    width < MIN_WIDTH_FOR_EQUAL_TABS ? label.length + TAB_PADDING_IN_CHARACTERS : 1

  return (
    <>
      <Tab.Navigator
        initialRouteName={initialRouteName}
        backBehavior="initialRoute"
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.accent,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarLabelPosition: 'below-icon',
          tabBarLabel: ({ color, children }) => (
            <AppText
              variant="pill"
              numberOfLines={1}
              allowFontScaling={false}
              style={[styles.label, width < NARROW_SCREEN_WIDTH && styles.narrowLabel, { color }]}
            >
              {children}
            </AppText>
          ),
          tabBarStyle: {
            height: layout.tabBarHeight + insets.bottom,
            backgroundColor: colors.surface,
            borderColor: colors.border,
          },
        }}
      >
        {TABS.map(({ name, Content, icon, activeIcon }) => (
          <Tab.Screen
            key={name}
            name={name}
            options={{
              title: t(`common.tabs.${name}`),
              tabBarItemStyle: { flex: getTabWeight(t(`common.tabs.${name}`)) },
              tabBarIcon: ({ focused, color }) => (
                <Icon name={focused ? activeIcon : icon} size={24} color={color} />
              ),
            }}
          >
            {() =>
              isSignedIn || name === 'Guide' ? (
                <Content />
              ) : (
                <Screen isTab title={t(`common.tabs.${name}`)}>
                  <SignInPrompt icon={icon} message={t(`auth.guestMessages.${name}`)} />
                </Screen>
              )
            }
          </Tab.Screen>
        ))}
      </Tab.Navigator>
      {isSignedIn && <SignedInEffects />}
    </>
  )
}

const styles = StyleSheet.create({
  // Extends into the tab's padding, which "Dokumente" needs.
  label: { maxWidth: '120%', marginHorizontal: -5, fontFamily: fonts.medium },
  narrowLabel: { fontSize: 10.5 },
})

export default TabNavigator
