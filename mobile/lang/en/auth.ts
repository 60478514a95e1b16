import type de from '@/lang/de/auth'

export default {
  tagline: 'Buy and sell a car privately. Everything that matters in one place.',
  features: {
    contract: { title: 'A contract for two', text: 'Fill in and sign it live' },
    check: { title: 'Used-car check', text: 'Inspect on site, step by step' },
    serviceBook: { title: 'Service book and dates', text: 'Never miss an inspection' },
  },
  email: 'Email address',
  emailInvalid: 'Enter an email address, such as erika@example.org.',
  sendCode: 'Send code',
  continueAsGuest: 'Continue as guest',
  sessionExpired: 'Your session has expired. Sign in again; nothing is lost.',
  signIn: 'Sign in',
  signInPrompt: 'Sign in for free',
  guestMessages: {
    Garage: 'With an account, you keep your vehicles and their details in one place.',
    Calendar: 'With an account, we remind you of inspection, insurance and service in good time.',
    Tools:
      'With an account, you can join a purchase contract. Premium lets you create contracts and checks.',
    Documents: 'With an account, your contracts, check reports and service histories appear here.',
  },
  codeTitle: 'Check your inbox',
  codeMessage: 'We sent a six-digit code to {{email}}. It is valid for 10 minutes.',
  code: 'Sign-in code',
  codeHint: 'Nothing there? Check your spam folder.',
  codeIncomplete: 'The code has six digits.',
  resendCode: 'Send a new code',
  codeResent: 'A new code is on its way.',
} satisfies typeof de
