import type {device as english} from '../en/device';
import type {Translation} from '../translation';

export const device: Translation<typeof english> = {
  choose: 'Διάλεξε',
  done: 'Τέλος',
  map: 'Χάρτης αιθουσών',
  mapCredit: 'Περίγραμμα: Natural Earth',
  zoomIn: 'Μεγέθυνση',
  zoomOut: 'Σμίκρυνση',
  hallsHere: '{{total}} αίθουσες εδώ',
  camera: 'Εικόνα κάμερας για σάρωση κωδικού QR',
  cameraDenied: 'Το Steka δεν έχει πρόσβαση στην κάμερα',
  cameraDeniedHint:
    'Επίτρεψε την κάμερα για το Steka στις ρυθμίσεις σου, για να σαρώσεις έναν κωδικό.',
  cameraFailed: 'Η κάμερα δεν άνοιξε',
  cameraFailedHint:
    'Δοκίμασε ξανά ή σάρωσε τον κωδικό με την εφαρμογή κάμερας του κινητού σου.',
  partMissing: 'Έλεγξε τη σύνδεσή σου και δοκίμασε ξανά.',
  openSettings: 'Άνοιξε τις ρυθμίσεις',
};
