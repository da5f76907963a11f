export const settings = {
  title: 'Settings',
  theme: 'Theme',
  themes: {system: 'Follow the phone', dark: 'Dark', light: 'Light'},
  account: 'Account',
  editProfile: 'Edit profile',
  profileSaved: 'Profile saved',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  newPassword: 'New password',
  changeHint: 'Your other phones will be signed out.',
  passwordChanged: 'Password changed',
  signOut: 'Sign out',
  about: 'About',
  version: 'Steka {{version}}. No adverts and no advertising ID.',
  pages: {
    rules: 'Community rules',
    privacy: 'Privacy notice',
    contact: 'Write to us',
  },
  pageFailed: 'The page didn’t open. It is at {{url}}',
  download: {
    title: 'Download my data',
    detail: 'One file with your account, matches and notices',
    busy: 'Preparing your file…',
    failed: 'The file wasn’t saved. Try again.',
  },
  forgot: {
    title: 'Forgotten password',
    intro:
      'Enter your account’s email, and we will send a link to set a new password.',
    send: 'Send link',
    mailed: 'Check your mail',
    mailedText:
      'If {{email}} has an account, a link is on its way. It works once.',
    noMail: 'Ask a moderator',
    noMailText:
      'This server sends no mail. A moderator can give you a link to set a new password.',
  },
  reset: {
    title: 'New password',
    intro:
      'You will be signed out everywhere, and can then sign in with the new password.',
    save: 'Set password',
    spent: 'This link is used or too old',
    spentText: 'A link works once, within a day, and only the newest one does.',
    again: 'Ask for a new link',
  },
  delete: {
    title: 'Delete account',
    warning: 'This cannot be undone',
    text: 'Your name, email and comments are removed, and your upcoming matches are cancelled. Opponents keep their results, with “Former player” in place of your name.',
    confirm: 'Delete my account',
    done: 'Your account is deleted',
  },
} as const;
