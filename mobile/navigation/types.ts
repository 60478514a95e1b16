import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { AccountParamList } from '@/navigation/accountScreens'
import type { CheckParamList } from '@/navigation/checkScreens'
import type { ContractParamList } from '@/navigation/contractScreens'
import type { DocumentParamList } from '@/navigation/documentScreens'
import type { GarageParamList } from '@/navigation/garageScreens'
import type { PublicParamList } from '@/navigation/publicScreens'
import type { ServiceBookParamList } from '@/navigation/serviceBookScreens'
import type { SigningParamList } from '@/navigation/signingScreens'

export type TabParamList = {
  Garage: undefined
  Calendar: undefined
  Tools: undefined
  Documents: undefined
  Guide: undefined
}

export type RootStackParamList = {
  Welcome: undefined
  SignIn: undefined
  VerifyCode: { email: string }
  Tabs: NavigatorScreenParams<TabParamList> | undefined
} & AccountParamList &
  CheckParamList &
  ContractParamList &
  DocumentParamList &
  GarageParamList &
  PublicParamList &
  ServiceBookParamList &
  SigningParamList

export type ScreenProps<TName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  TName
>

// Types `useNavigation()` everywhere, as React Navigation's TypeScript guide describes.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
