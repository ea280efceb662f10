export const auth = {
  appName: "Pochade",
  tagline: "Make art.\nKeep at it.",
  sendCode: "Send me a code",
  usePassword: "Use a password instead",
  signUpHint: "New here? The same code creates your account.",
  offlineMessage: "Signing in needs the internet. After that, Pochade works offline.",
  notices: {
    tokenRejected: {
      title: "Please sign in again",
      message: "Everything on this phone is safe, and backs up once you do.",
    },
    accountDeleted: {
      title: "Your account has been deleted",
      message: "Its sessions and photos have been erased from this phone.",
    },
  },
  email: {
    label: "E-mail",
    placeholder: "you@example.com",
    invalid: "Enter an e-mail address, such as you@example.com",
  },
  code: {
    title: "Check your inbox",
    message: "We sent a 6-digit code to <address>{{email}}</address>. It works for 10 minutes.",
    label: "6-digit code",
    incomplete: "Enter all 6 digits",
    resendCountdown: "Send a new code in 0:{{seconds}}",
    resend: "Send a new code",
  },
  password: {
    title: "Welcome back",
    label: "Password",
    show: "Show password",
    hide: "Hide password",
    required: "Enter your password",
    submit: "Sign in",
    forgotten: "Forgotten your password?",
    signUp: "Create an account with a password",
  },
  newPassword: {
    titles: { reset: "Reset your password", signUp: "Create your account" },
    message: "Choose a password. We will e-mail you a code to confirm that it is you.",
    label: "New password",
    tooShort: "Use at least {{minLength}} characters",
  },
  errors: {
    invalidCode: "Code invalid or expired",
    invalidPassword: "That e-mail and password do not match",
    tooManyAttempts: "Too many attempts for this address. Please try again later.",
    unreachable: "Pochade could not be reached. Check your connection and try again.",
    unavailable: "Pochade is having trouble just now. Please try again in a moment.",
  },
} as const;
