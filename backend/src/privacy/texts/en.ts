import {daysKept} from '../../platform/index.ts';
import {
  answerDays,
  type Installation,
  type PageText,
  type Texts,
} from './text.ts';

const backups = ({embedded}: Installation): string =>
  embedded
    ? `Backups: the server keeps its last ${daysKept.nightlyBackups} daily backups. What was deleted stays in them until they are replaced.`
    : 'Backups: what was deleted stays in the operator’s backups until they are replaced. The operator can tell you how long that takes.';

const afterDeletion = (installation: Installation): string[] => [
  'Your matches with their scores, quick messages, no-shows and late cancels, and the stars and tags that you gave or got, so that opponents keep their results. “Former player” stands in place of your name.',
  'An open report about you, with your name and the words that were reported, until a moderator closes it.',
  'The log of what moderators did, with no name in it.',
  `If the account was suspended: a keyed hash of its email, for ${daysKept.barredEmail} days, so that this email cannot sign up again.`,
  `The server’s encrypted answers to your last actions, for ${answerDays} days.`,
  `Counts that limit abuse, under a hash of the email or IP address, for up to ${daysKept.rateCounts} days.`,
  backups(installation),
];

const privacy = (installation: Installation): PageText => ({
  title: 'Privacy notice',
  sections: [
    {
      blocks: [
        'Steka stores what it needs to arrange games and keep their results. It shows no adverts, does not track you, and sells nothing about you.',
      ],
    },
    {
      heading: 'What is stored, and for how long',
      blocks: [
        'Until you delete your account:',
        [
          'Your email, a hash of your password, your display name, home city, language, mail choices, and your category and its changes.',
          'Your posts, requests, matches, quick messages, results, disputes, no-shows and late cancels, and the statistics and badges counted from them.',
          'The stars, tags and comments that you give and get.',
          'The hall and time of each check-in. Your position is compared with the hall’s, and is not stored.',
          'A missing hall that you tell us of. If you send your position with it, the moderators see it, and may publish it as the hall’s. The position leaves your account once they have answered.',
          'Your starred halls, hall corrections, saved searches, weekly slots, invites, follows and blocks.',
          'Reports that you send or that are about you, with a copy of the reported name and words, and any suspension with its reason.',
        ],
        'For a set time:',
        [
          `Notices in your inbox: ${daysKept.notices} days.`,
          `A sign-in on a device: until you sign out, or ${daysKept.idleSession} days after its last use.`,
          `Mail that waits to be sent, as its kind and address but not its text: up to ${daysKept.unsentMail} days. The links in a mail, as hashes: up to ${daysKept.unsubscribeLink} days.`,
          `The server’s answer to each of your actions, encrypted, so that a repeated tap counts once: ${answerDays} days.`,
          `Counts that limit abuse, such as where you have signed in from, under a hash of your email or IP address: up to ${daysKept.rateCounts} days.`,
          backups(installation),
        ],
        'Your device keeps your sign-in, your settings, your scoreboard games and a copy of recent screens for use offline. There are no cookies.',
      ],
    },
    {
      heading: 'Who sees it',
      blocks: [
        [
          'Anyone, even without an account: your name, city, category, reliability, statistics with your best venue, badges, tags, average stars and ranking, your public posts with their hall and time, and the confirmed results of public games that you played.',
          'Signed-in players: also the comments on your card, but not who wrote them.',
          'Your opponent: your messages, answers, scores and no-show reports in that match, but not what you write for the moderators. Direct challenges are for the two of you, but count in your statistics. Until a result counts, no other player sees who took a seat.',
          'Moderators: your account with its email, your matches, reports, comments with their authors, and the check-ins and messages of a match in dispute. What they change is logged.',
          'The operator and its hosting provider hold the database.',
          installation.sendsMail &&
            'The operator’s mail provider carries the mail that you get.',
          installation.reportsErrors &&
            'Sentry, an error service, gets reports of the server’s faults.',
          'The phone app may send crash reports to Sentry, with the phone’s model and settings and a random id, but no name or email. Its map comes from Apple or Google, and on Android its QR reader comes from Google. Each of these sees your IP address, and Apple and Google collect usage data of their own.',
        ],
      ],
    },
    {
      heading: 'Why',
      blocks: [
        'Your account, games and results are needed for the service that you ask for (GDPR, article 6(1)(b)). Reliability records, reports, limits, backups and error reports serve the legitimate interest in fair and safe play (article 6(1)(f)). Location, camera, calendar and notifications are used only if you allow them.',
      ],
    },
    {
      heading: 'What stays after you delete your account',
      blocks: [afterDeletion(installation)],
    },
    {
      heading: 'Your rights',
      blocks: [
        'In Settings you can download your data, correct your profile and delete your account. The download leaves out what would expose someone else: who rated you how, who follows or blocked you, reports about you and moderators’ notes.',
        'Write to the operator to ask about those, to object to a use of your data, or to have it restricted. You may also complain to the Hellenic Data Protection Authority.',
        {label: 'www.dpa.gr', href: 'https://www.dpa.gr'},
      ],
    },
  ],
});

const rules: PageText = {
  title: 'Community rules',
  sections: [
    {
      heading: 'Play fair',
      blocks: [
        [
          'Turn up. If you cannot, cancel or propose another time as early as you can. Late cancels and no-shows stand on your record.',
          'Report the true score, and confirm only games that you played.',
          'Keep one account, and give your true category. Made-up players, games and ratings are removed.',
          'Follow the hall’s rules, and agree who pays for the table before you play.',
        ],
      ],
    },
    {
      heading: 'Respect people',
      blocks: [
        [
          'Insults, threats, harassment, hate and sexual content are not tolerated, in the app or at the table.',
          'Do not pose as someone else, or publish anyone’s private details.',
          'No adverts, no spam and no betting.',
        ],
      ],
    },
    {
      heading: 'If someone breaks them',
      blocks: [
        'Report or block a player from their card. They are not told who did. In danger, call 112.',
        'Moderators can remove a comment, correct or void a result, and suspend an account or remove a fake one. A suspended player is told why, and can write to the operator to have it looked at again.',
      ],
    },
  ],
};

const deletion = (installation: Installation): PageText => ({
  title: 'Delete your account',
  sections: [
    {
      blocks: [
        'In Steka, open Profile, then Settings, then Delete account, and give your password. It happens at once and cannot be undone. You can do the same here in the browser, without the app.',
        {label: 'Sign in and delete the account', href: '/settings/delete'},
        'If you have forgotten your password, choose that on the sign-in screen, or write to the operator from the account’s email.',
      ],
    },
    {
      heading: 'What is deleted',
      blocks: [
        'Your email, password, name, city, notes, comments, check-ins, notices, statistics, follows, blocks, searches, slots, invites and the reports that you sent. Your upcoming matches are cancelled. To keep a copy, first choose Download my data in Settings.',
      ],
    },
    {heading: 'What stays', blocks: [afterDeletion(installation)]},
  ],
});

const contact: PageText = {
  title: 'Contact',
  sections: [
    {
      blocks: [
        'Write about your account, your data, a suspension or a fault in the app. Use your account’s email, so that the account can be found. Never send your password.',
      ],
    },
  ],
};

export const en = (installation: Installation): Texts => ({
  pages: {
    privacy: privacy(installation),
    rules,
    contact,
    'delete-account': deletion(installation),
  },
  operator: {
    heading: 'The operator',
    runBy: installation.operator
      ? `Runs this server and is responsible for your data: ${installation.operator}`
      : 'The operator of this server has not yet given a name.',
    noAddress:
      'No address to write to has been set yet. Ask whoever gave you this server’s link.',
  },
});
