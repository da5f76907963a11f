import type {players as english} from '../en/players';
import type {Translation} from '../translation';

export const players: Translation<typeof english> = {
  player: 'Παίκτης',
  profile: 'Προφίλ',
  challenge: 'Πρόκληση',
  follow: 'Ακολούθησε',
  unfollow: 'Ακολουθείς',
  nextTitle_one: '{{count}} αγώνας ακόμη για τον τίτλο «{{title}}»',
  nextTitle_other: '{{count}} αγώνες ακόμη για τον τίτλο «{{title}}»',
  matches_one: '{{count}} αγώνας',
  matches_other: '{{count}} αγώνες',
  reliability: {
    title: 'Αξιοπιστία',
    nothingYet: 'Κανένας ολοκληρωμένος αγώνας ακόμη',
    opponents_one: '{{count}} αντίπαλος',
    opponents_other: '{{count}} αντίπαλοι',
    noNoShows: 'Καμία απουσία',
    noShows_one: '{{count}} απουσία',
    noShows_other: '{{count}} απουσίες',
    lateCancels_one: '{{count}} καθυστερημένη ακύρωση',
    lateCancels_other: '{{count}} καθυστερημένες ακυρώσεις',
  },
  sportsmanship: 'Αθλητικό ήθος',
  comment: '«{{comment}}»',
  stars: '{{stars}} στα 5 αστέρια',
  headToHead: 'Μεταξύ σας: {{wins}}–{{losses}}',
  stats: {
    title: 'Στατιστικά',
    played: 'Αγώνες',
    wins: 'Νίκες',
    draws: 'Ισοπαλίες',
    drawCount_one: '{{count}} ισοπαλία',
    drawCount_other: '{{count}} ισοπαλίες',
    winRate: 'Ποσοστό νικών',
    streak: 'Σερί νικών',
    byGame: 'Νίκες ανά παιχνίδι',
    byCategory: 'Νίκες ανά κατηγορία αντιπάλου',
    bestVenue: 'Καλύτερη αίθουσα',
    share: '{{percent}}% · {{wins}} σε {{played}}',
    generalAverage: 'Γενικός μ.ό.',
    bestAverage: 'Καλύτερος μ.ό.',
    highRun: 'Μέγιστο σερί',
    trend: 'Μέσος όρος ανά αγώνα',
    trendSpoken: 'Μέσος όρος ανά αγώνα: {{averages}}',
  },
  badges: 'Παράσημα',
  badgeCount: '{{earned}} από {{total}}',
  allBadges: 'Όλα τα παράσημα',
  earned: 'Κερδισμένο',
  links: {
    title: 'Περισσότερα',
    MyRecord: 'Το μητρώο αξιοπιστίας μου',
    Rivals: 'Οι αντίπαλοί μου',
    Slots: 'Εβδομαδιαία παιχνίδια',
    SavedSearches: 'Οι αναζητήσεις μου',
    MyInvite: 'Κάλεσε αντίπαλο',
    Blocked: 'Αποκλεισμένοι παίκτες',
    Settings: 'Ρυθμίσεις',
  },
  record: {
    title: 'Το μητρώο μου',
    how: 'Πώς υπολογίζεται',
    formula:
      'Οι ολοκληρωμένοι αγώνες, προς το σύνολο ολοκληρωμένων αγώνων και επικυρωμένων απουσιών, με στρογγύλευση προς τα κάτω.',
    sum: 'Για σένα: {{completed}} σε {{total}}.',
    lateCancels:
      'Μια ακύρωση λιγότερο από {{hours}} ώρες πριν από την έναρξη φαίνεται ως καθυστερημένη, αλλά δεν αλλάζει το ποσοστό.',
    privacy: 'Οι άλλοι βλέπουν μόνο τους αριθμούς, ποτέ αυτή τη λίστα.',
    verified:
      'Έχεις το σήμα επαλήθευσης. Μια επικυρωμένη απουσία θα το αφαιρούσε.',
    toVerify_one:
      '{{count}} ολοκληρωμένος αγώνας ακόμη για το σήμα επαλήθευσης.',
    toVerify_other:
      '{{count}} ολοκληρωμένοι αγώνες ακόμη για το σήμα επαλήθευσης.',
    barred:
      'Το σήμα επαλήθευσης θέλει μητρώο χωρίς απουσίες. Αν κάποια είναι άδικη, άνοιξέ την παρακάτω για να δεις αν προλαβαίνεις έφεση.',
    entries: 'Όλες οι εγγραφές',
    completed: 'Ολοκληρώθηκε',
    noShow: 'Απουσία',
    lateCancel: 'Καθυστερημένη ακύρωση',
    empty: 'Το μητρώο σου είναι ακόμη άδειο',
    emptyHint:
      'Παίξε έναν αγώνα και επιβεβαίωσε το αποτέλεσμα για να ξεκινήσει.',
  },
  rivals: {
    tally: 'Νίκες {{wins}} · Ήττες {{losses}}',
    empty: 'Κανένας αντίπαλος ακόμη',
    emptyHint:
      'Το σκορ σου με κάθε παίκτη εμφανίζεται μετά το πρώτο επιβεβαιωμένο αποτέλεσμα.',
  },
  findGame: 'Βρες παιχνίδι',
};
