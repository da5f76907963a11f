export const standing = {
  waitingForRequests: {
    title: 'No requests yet',
    text: 'Your game is in the feed. Requests to join appear here.',
  },
  waitingForClaim: {
    title: 'Waiting for an opponent',
    text: 'Your game is in the feed. The first player in range to claim it takes the seat.',
  },
  challengeSent: {
    title: 'Challenge sent',
    text: 'Waiting for {{name}} to answer. Only you two can see it.',
  },
  challenged: {
    title: 'You are challenged',
    text: '{{name}} wants to play you. Only you two can see it.',
  },
  asked: {
    title: 'Request sent',
    text: 'Waiting for {{name}} to answer.',
  },
  askedForTime: {
    title: 'You asked for {{when}}',
    text: 'Waiting for {{name}} to answer.',
  },
  timeDeclined: {
    title: 'Not at that time',
    text: 'The host keeps the posted time. The seat is still free.',
  },
  timePassed: {
    title: 'No answer in time',
    text: 'The time that you asked for has passed. The seat is still free.',
  },
  seatFree: {
    title: 'The seat is free: ask again',
    text: 'The player who had it has left.',
  },
  seatFreeToClaim: {
    title: 'The seat is free again',
    text: 'The player who had it has left.',
  },
  hidden: {
    title: 'On hold: you have another match',
    text: 'You play within 2 hours of this game, so nobody can take it and it is out of the feed. It comes back if you are freed, or if you edit its time.',
  },
  challengeOnHold: {
    title: 'On hold: you have another match',
    text: 'You play within 2 hours of this challenge, so {{name}} cannot accept it. Edit its time, or cancel it.',
  },
  hostBooked: {
    title: 'Not free at this time',
    text: '{{name}} can no longer play at this time. You can ask for another.',
  },
  hallRetired: {
    title: 'Cancelled',
    text: 'The hall is no longer listed, so this game has ended.',
  },
  declined: {
    title: 'Request declined',
    text: 'The host passed this time. There are other tables.',
  },
  seatFilled: {
    title: 'Request declined',
    text: 'The seat went to another player. If it opens again, you can ask again.',
  },
  postChanged: {
    title: 'The game has changed',
    text: 'Your request has ended. Ask again if it still suits you.',
  },
  clashed: {
    title: 'Request withdrawn',
    text: 'You took a seat in another match at about this time.',
  },
  confirmed: {
    title: 'Confirmed',
    text: 'You play {{name}}: see you at the table.',
  },
  taken: {title: 'Seat taken', text: 'This game has its two players.'},
  cancelled: {title: 'Cancelled', text: 'This game is off.'},
  challengeDeclined: {
    title: 'Challenge declined',
    text: 'It leaves no mark on either player.',
  },
  released: {
    title: 'Cancelled',
    text: '“Still on?” went unanswered, so the match is off.',
  },
  noOpponent: {title: 'Expired', text: 'Nobody took the seat in time.'},
  over: {title: 'Over', text: 'This game is no longer open.'},
} as const;
