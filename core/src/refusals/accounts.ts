import {refusal} from './define.ts';

export const accountRefusals = {
  badEmail: refusal(
    422,
    'Enter an email address, such as name@example.com',
    'Γράψε μια διεύθυνση email, όπως name@example.com',
  ),
  emailTaken: refusal(
    409,
    'This email already has an account. Sign in instead',
    'Υπάρχει ήδη λογαριασμός με αυτό το email. Συνδέσου',
  ),
  wrongSignIn: refusal(
    401,
    'The email or the password is wrong',
    'Το email ή ο κωδικός είναι λάθος',
  ),
  wrongPassword: refusal(403, 'The password is wrong', 'Ο κωδικός είναι λάθος'),
  suspended: refusal(
    403,
    'A moderator has suspended this account',
    'Ο λογαριασμός έχει ανασταλεί από συντονιστή',
  ),
  resetLinkSpent: refusal(
    409,
    'This link is used or too old. Ask for a new one',
    'Ο σύνδεσμος έχει χρησιμοποιηθεί ή έληξε. Ζήτησε νέο',
  ),
  unknownCity: refusal(
    422,
    'Choose a city from the list',
    'Διάλεξε πόλη από τη λίστα',
  ),
};
