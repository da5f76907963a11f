import type {common as english} from '../en/common';
import type {Translation} from '../translation';

export const common: Translation<typeof english> = {
  back: 'Πίσω',
  close: 'Κλείσιμο',
  cancel: 'Άκυρο',
  save: 'Αποθήκευση',
  send: 'Αποστολή',
  retry: 'Δοκίμασε ξανά',
  loading: 'Φόρτωση',
  notFound: 'Δεν βρέθηκε',
  loadFailed: 'Η φόρτωση απέτυχε',
  offline: 'Εκτός σύνδεσης',
  optional: 'προαιρετικά',
  you: 'Εσύ',
  category: 'Κατηγορία {{category}}',
  verified: 'Επαληθευμένο προφίλ',
  reliable_one: 'Αξιοπιστία {{percent}}% · {{count}}\u00a0αγώνας',
  reliable_other: 'Αξιοπιστία {{percent}}% · {{count}}\u00a0αγώνες',
  newPlayer: 'Νέο μέλος',
  characters: '{{used}} από {{max}} χαρακτήρες',
  showPassword: 'Εμφάνιση κωδικού',
  hidePassword: 'Απόκρυψη κωδικού',
};
