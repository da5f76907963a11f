import {refusal} from './define.ts';

export const mailRefusals = {
  alreadyVerified: refusal(
    409,
    'Your email is already verified',
    'Το email σου έχει ήδη επιβεβαιωθεί',
  ),
  emailInUse: refusal(
    409,
    'Another account has this email',
    'Αυτό το email ανήκει σε άλλον λογαριασμό',
  ),
  sameEmail: refusal(
    422,
    'This is your email already',
    'Αυτό είναι ήδη το email σου',
  ),
  enoughMailToday: refusal(
    429,
    'No more links can be sent today. Look in the spam folder, or try tomorrow',
    'Δεν μπορούν να σταλούν άλλοι σύνδεσμοι σήμερα. Κοίτα στα ανεπιθύμητα ή δοκίμασε αύριο',
  ),
  mailLinkSpent: refusal(
    409,
    'This link is used or too old',
    'Ο σύνδεσμος έχει χρησιμοποιηθεί ή έληξε',
  ),
};
