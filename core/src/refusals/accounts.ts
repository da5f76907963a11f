import {conflict, forbidden, invalid, refusal} from './define.ts';

export const accountRefusals = {
  badEmail: invalid(
    'Enter an email address, such as name@example.com',
    'Γράψε μια διεύθυνση email, όπως name@example.com',
  ),
  emailTaken: conflict(
    'This email already has an account. Sign in instead',
    'Υπάρχει ήδη λογαριασμός με αυτό το email. Συνδέσου',
  ),
  emailBarred: forbidden(
    'This email belonged to a suspended account, and cannot be used for a year',
    'Αυτό το email ανήκε σε λογαριασμό σε αναστολή και δεν μπορεί να χρησιμοποιηθεί για έναν χρόνο',
  ),
  nameReserved: invalid(
    'The app keeps this name for itself. Use the one that players know you by',
    'Αυτό το όνομα το κρατά η εφαρμογή. Γράψε αυτό με το οποίο σε ξέρουν οι παίκτες',
  ),
  wrongSignIn: refusal(
    401,
    'The email or the password is wrong',
    'Το email ή ο κωδικός είναι λάθος',
  ),
  wrongPassword: forbidden('The password is wrong', 'Ο κωδικός είναι λάθος'),
  suspended: forbidden(
    'A moderator has suspended this account',
    'Ο λογαριασμός έχει ανασταλεί από συντονιστή',
  ),
  resetLinkSpent: conflict(
    'This link is used or too old. Ask for a new one',
    'Ο σύνδεσμος έχει χρησιμοποιηθεί ή έληξε. Ζήτα νέο',
  ),
  unknownCity: invalid(
    'Choose a city from the list',
    'Διάλεξε πόλη από τη λίστα',
  ),
};
