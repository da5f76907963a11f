export const times = {
  ask: {
    open: 'Ask for another time',
    title: 'Another time',
    hint: 'Posted for: {{when}}. If the host accepts, the match is set for your time.',
    send: 'Ask for {{when}}',
    done: 'Request sent',
  },
  move: {
    open: 'Change the time',
    title: 'A new time',
    hint: 'Until your opponent agrees, the match stays at: {{when}}. A move leaves no mark.',
    send: 'Propose {{when}}',
    done: 'Your opponent has been asked',
  },
  choose: 'Choose a time',
  asksFor: 'Asks for {{when}}',
  acceptFor: 'Accept for {{when}}',
  proposal: {
    theirs: 'New time proposed: {{when}}',
    theirsText: 'If you agree, the match moves, with no mark on either of you.',
    mine: 'You proposed: {{when}}',
    mineText: 'Until your opponent agrees, the old time holds.',
    keep: 'Keep the time',
    withdraw: 'Withdraw proposal',
    moved: 'The match has moved',
    kept: 'The match stays at its time',
  },
  cantMake: {
    title: 'Would another time work?',
    text: 'Your opponent has your message. The match stands until you move it or cancel it.',
    propose: 'Propose another time',
  },
  warn: {
    clash: 'You have another match within 2 hours ({{when}}).',
    clashHides: 'This game will stay out of the feed while you do.',
    hallClosed: 'The hall is listed as closed then.',
    noTable: {
      pool: 'This hall lists no pool table.',
      carom: 'This hall lists no carom table.',
    },
  },
  hallRetired:
    'This hall is no longer listed. Your match stands: check that the hall is open.',
  calendarOld: 'Your calendar still has the old time: {{when}}.',
  calendarUpdate: 'Update calendar',
  otherDay: 'Other day',
  otherTime: 'Other time',
} as const;
