export const hearing = {
  title: 'How you’ll hear',
  notification: {
    whenClosed:
      'By notification: at once while Steka is open. When it is closed, your phone decides when to look, which can take from 15 minutes to hours.',
    whileAppIsOpen:
      'By notification, but only while Steka is open. Allow Background App Refresh so that it can look when closed.',
    whilePageIsOpen: 'By notification, but only while this page is open.',
    undecided: 'Notifications are not on yet.',
    denied:
      'Notifications are blocked. You can allow them in this device’s settings.',
  },
  mail: {
    on: 'By email to {{email}}, if you haven’t seen it here within 2 minutes.',
    unverified: 'No email until you verify {{email}}.',
    muted: 'You have turned off emails about requests.',
  },
  sendLink: 'Send the verification link',
  unreachable:
    'While Steka is closed nothing will reach you. Look here again before the game.',
  lookReminder: 'Did you get the seat? Check your request',
  find: {
    title: 'Find an opponent',
    opponent: 'You have played each other',
    followed: 'You follow them',
    host: 'Posted here lately',
  },
} as const;
