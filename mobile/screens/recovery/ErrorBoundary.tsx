import * as SplashScreen from 'expo-splash-screen'
import { Component } from 'react'
import type { ReactNode } from 'react'

import RecoveryScreen from '@/screens/recovery/RecoveryScreen'
import { reportError } from '@/services/crashReports'
import { useDialog } from '@/stores/dialog'

interface ErrorBoundaryProps {
  children: ReactNode
}

interface ErrorBoundaryState {
  hasFailed: boolean
}

/**
 * Must enclose every provider: React hands a render error outside any boundary straight to the
 * native crash handler, message included. A restart mounts `children` anew and keeps the stores.
 */
class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasFailed: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true }
  }

  componentDidCatch(error: unknown): void {
    reportError(error, 'render')
    useDialog.getState().openDialog?.close(false)
    // The first screen can fail while the splash screen still covers the app.
    SplashScreen.hide()
  }

  render(): ReactNode {
    return this.state.hasFailed ? (
      <RecoveryScreen onRestart={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    )
  }
}

export default ErrorBoundary
