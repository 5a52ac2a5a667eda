export const en = {
  tagline: 'Sign in to see your shift',
  staffId: 'Staff ID',
  password: 'Password',
  signIn: 'Sign in',
  forgotPassword: 'Forgot your password? Ask dispatch to reset it.',
  version: 'Version {{version}}',
  otherLanguage: 'العربية',
  staffIdMissing: 'Enter your staff ID.',
  passwordMissing: 'Enter your password.',
  locked:
    'Too many wrong passwords. Try again at {{time}}, or ask dispatch to unlock your account.',
  expired:
    'You were signed out. Sign in again; anything not yet sent is safe on this phone.',
  errors: { invalid_credentials: 'Wrong staff ID or password.' },
} as const;
