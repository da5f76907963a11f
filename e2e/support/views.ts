import type {AwkwardWorld} from './awkwardWorld.ts';

/** An address, words that prove what it has come to show, and the controls to tap first, each by the start of its name. */
export type View = [path: string, shows: string, ...taps: string[]];

export const guestViews = {
  Welcome: [['/welcome', 'Βρες παιχνίδι για απόψε']],
  SignIn: [
    ['/sign-in', 'Συμπλήρωσε', 'Σύνδεση'],
    ['/profile', 'Συνδέσου για να παίξεις'],
  ],
  SignUp: [['/sign-up', 'Όνομα παίκτη']],
  ForgotPassword: [['/forgot-password', 'Γράψε το email']],
  ResetPassword: [['/reset/made-up', 'Ζήτα νέο σύνδεσμο']],
  VerifyEmail: [
    ['/verify/made-up', 'Ένα πάτημα ακόμη'],
    ['/verify/made-up', 'έληξε', 'Επιβεβαίωσε'],
  ],
  MailAnswer: [['/answer/made-up', 'Θα είσαι εκεί;']],
  Unsubscribe: [['/unsubscribe/made-up', 'Να σταματήσουν']],
  OwnMatch: [['/match/made-up/mine', 'Συνδέσου για να παίξεις']],
} satisfies Record<string, View[]>;

/** A route that is neither here nor among the guest's fails `app/test/projects/screens.test.ts`. */
export function playerViews({
  matches,
  rival,
  hallId,
  inviteCode,
}: AwkwardWorld): Record<string, [View, ...View[]]> {
  const match = (state: keyof typeof matches) => `/match/${matches[state]}`;
  return {
    Discover: [
      ['/', 'LIVE'],
      ['/', 'Όλες οι πόλεις', 'Αλεξανδρούπολη'],
      ['/', 'Όλες οι κατηγορίες', 'Κατηγορία'],
      ['/', 'Όλες οι ημέρες', 'Ημέρα'],
    ],
    Matches: [
      ['/matches', 'Σε περιμένουν'],
      ['/matches?section=requests', 'Εισερχόμενα'],
      ['/matches?section=history', 'Ρεβάνς'],
    ],
    Venues: [
      ['/venues', 'Δοκιμαστική Λέσχη'],
      ['/venues', 'Natural Earth', 'Χάρτης'],
    ],
    Profile: [
      ['/profile', 'Στατιστικά'],
      ['/profile', 'Δαβίδ και Γολιάθ', 'Όλα τα παράσημα'],
    ],
    Match: [
      [match('withRequests'), 'Μεταξύ σας'],
      [match('asked'), 'Το αίτημα στάλθηκε'],
      [match('clashing'), 'Έχεις ήδη αγώνα'],
      [match('clashing'), 'Ώρα παιχνιδιού', 'Ζήτα άλλη ώρα'],
      [match('challenge'), 'Σε προκαλούν'],
      [match('cancelled'), 'Ακυρώθηκε'],
      [match('confirmed'), 'Θα αργήσω'],
      [match('confirmed'), 'Να ακυρωθεί', 'Ακύρωση'],
      [match('stillOn'), 'Ναι, θα έρθω'],
      [match('started'), 'Πώς πήγε'],
      [match('started'), 'Το ακυρώσαμε', 'Δεν παίξαμε'],
      [match('reported'), 'Περιμένεις την επιβεβαίωση'],
      [match('toConfirm'), 'Είναι σωστό;'],
      [match('disputed'), 'αμφισβητεί'],
      [match('decided'), 'Ο συντονιστής ακύρωσε'],
      [match('accused'), 'Ένσταση έως'],
      [match('upheld'), 'Επανεξέταση έως'],
      [match('unanswered'), 'δεν απάντησες εγκαίρως'],
      [match('rated'), 'Η αξιολόγησή σου'],
    ],
    PostGame: [
      [`/post?editId=${matches.withRequests}`, 'Δοκιμαστική Λέσχη'],
      ['/post', 'Έως κατηγορία', 'Ανοιχτή πρόκληση'],
      ['/post', 'Δοκιμαστική Λέσχη', 'Αίθουσα:'],
      [`/post?challengedId=${rival.id}`, rival.displayName],
      [
        `/post?challengedId=${rival.id}`,
        'το δίκαιο είναι',
        'Τρίσποντο',
        'Χάντικαπ',
      ],
    ],
    Inbox: [['/inbox', 'σε προκαλεί']],
    PlayerSearch: [['/players', rival.displayName]],
    ReportResult: [[`${match('reported')}/result`, 'Στεκιές και σερί']],
    DisputeResult: [[`${match('toConfirm')}/dispute`, 'Τι δεν είναι σωστό;']],
    Scoreboard: [
      [match('confirmed'), 'Πάτα όποιον παίζει', 'Κράτα σκορ'],
      [match('confirmed'), 'Ποιος ξεκινά', 'Κράτα σκορ', 'Επιλογές παιχνιδιού'],
      [match('confirmed'), 'Πέρασε το σερί', 'Κράτα σκορ', 'Γράψε σερί'],
      [match('stillOn'), 'Παρτίδα', 'Κράτα σκορ'],
      [match('confirmed'), 'Αναίρεση', 'Κράτα σκορ', '\\+1'],
      ['/scoreboard/made-up', 'δεν είναι σε αυτό το κινητό'],
    ],
    ConfirmGames: [['/confirm-games', 'Προβολή ή αμφισβήτηση']],
    AppealResult: [[`${match('unanswered')}/appeal`, 'Τι συνέβη;']],
    LogGame: [
      ['/log-game', 'Στόχος'],
      ['/log-game', rival.displayName, 'Αντίπαλος:'],
    ],
    Rate: [[`${match('completed')}/rate`, 'Τι ξεχώρισες;']],
    ContestNoShow: [[`${match('accused')}/contest`, 'Τι συνέβη;']],
    Player: [
      [`/player/${rival.id}`, 'Μεταξύ σας'],
      [`/player/${rival.id}`, 'Αποκλεισμός', 'Επιλογές'],
    ],
    MyRecord: [['/record', 'Ολοκληρώθηκε']],
    RecordEntry: [[`/record/${matches.upheld}`, 'Ρίχνει την αξιοπιστία']],
    Rivals: [['/rivals', rival.displayName]],
    Hall: [[`/hall/${hallId}`, 'Κλιματισμός']],
    SuggestHall: [['/missing-hall', 'Πού είναι;']],
    SuggestCorrection: [[`/hall/${hallId}/correction`, 'Τι είναι λάθος;']],
    Scan: [['/scan', 'Σημάδεψε']],
    Settings: [['/settings', 'Θέμα']],
    EditProfile: [['/settings/profile', 'Αλεξανδρούπολη']],
    ChangeEmail: [['/settings/email', 'Νέο email']],
    ChangePassword: [['/settings/password', 'Νέος κωδικός']],
    DeleteAccount: [['/settings/delete', 'Δεν αναιρείται']],
    Blocked: [['/blocked', 'Παναγιώτης']],
    ReportPlayer: [[`/player/${rival.id}/report?context=card`, 'Τι συνέβη;']],
    SavedSearches: [['/searches', 'Δοκιμαστική Λέσχη']],
    Slots: [['/slots', 'Δοκιμαστική Λέσχη']],
    NewSlot: [['/slots/new', 'Κάθε εβδομάδα']],
    MyInvite: [['/my-invite', '/invite/']],
    Invite: [[`/invite/${inviteCode}`, rival.displayName]],
    Rankings: [['/rankings', rival.displayName]],
  };
}

export const consoleViews = ({
  matches,
  rival,
  hallId,
}: AwkwardWorld): View[] => [
  ['/staff/cases', rival.displayName],
  [`/staff/cases/${matches.disputed}`, 'I won the last frame'],
  [`/staff/cases/${matches.toConfirm}`, 'Σκορ'],
  ['/staff/reports', 'Το τραπέζι είναι κλεισμένο'],
  [`/staff/players?q=${rival.id}`, rival.displayName],
  [`/staff/players/${rival.id}`, 'Το τραπέζι είναι κλεισμένο'],
  [`/staff/players/${rival.id}`, 'Άκυρο', 'Αναστολή'],
  ['/staff/log', 'Το τραπέζι είναι κλεισμένο'],
  ['/staff/halls', 'Εισαγωγή'],
  ['/staff/halls/new', 'Ωράριο'],
  ['/staff/halls/import', 'Overpass'],
  [`/staff/halls/${hallId}`, 'Δοκιμαστική Λέσχη'],
  [`/staff/halls/${hallId}/poster`, 'Δοκιμαστική Λέσχη'],
  ['/staff/corrections', 'Το τραπέζι είναι κλεισμένο'],
];
