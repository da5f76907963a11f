import {conflict, invalid, tooMany} from './define.ts';

export const mailRefusals = {
  alreadyVerified: conflict(
    'Your email is already verified',
    'Το email σου έχει ήδη επιβεβαιωθεί',
  ),
  emailInUse: conflict(
    'Another account has this email',
    'Αυτό το email ανήκει σε άλλον λογαριασμό',
  ),
  sameEmail: invalid(
    'This is your email already',
    'Αυτό είναι ήδη το email σου',
  ),
  enoughMailToday: tooMany(
    'No more links can be sent today. Look in the spam folder, or try tomorrow',
    'Δεν μπορούν να σταλούν άλλοι σύνδεσμοι σήμερα. Κοίτα στα ανεπιθύμητα ή δοκίμασε αύριο',
  ),
  mailLinkSpent: conflict(
    'This link is used or too old',
    'Ο σύνδεσμος έχει χρησιμοποιηθεί ή έληξε',
  ),
};
