import {conflict, forbidden, invalid, refusal, tooMany} from './define.ts';

export const generalRefusals = {
  required: invalid('Fill this in', 'Συμπλήρωσε αυτό το πεδίο'),
  invalid: invalid('This value is not valid', 'Η τιμή δεν είναι έγκυρη'),
  tooLong: invalid(
    'Use at most {max} characters',
    'Γράψε έως {max} χαρακτήρες',
  ),
  tooShort: invalid(
    'Use at least {min} characters',
    'Γράψε τουλάχιστον {min} χαρακτήρες',
  ),
  tooLarge: invalid('At most {max}', 'Έως {max}'),
  tooSmall: invalid('At least {min}', 'Τουλάχιστον {min}'),
  badCharacter: invalid(
    'Remove the character that cannot be shown',
    'Αφαίρεσε τον χαρακτήρα που δεν εμφανίζεται',
  ),
  rephrase: invalid('Please rephrase', 'Διατύπωσέ το αλλιώς'),
  badJson: refusal(
    400,
    'The body is not valid JSON',
    'Το σώμα του αιτήματος δεν είναι έγκυρο JSON',
  ),
  tooDeep: refusal(
    400,
    'The body is nested more than {max} levels deep',
    'Το σώμα του αιτήματος έχει πάνω από {max} επίπεδα',
  ),
  keyReused: invalid(
    'This Idempotency-Key was used for another request',
    'Αυτό το Idempotency-Key χρησιμοποιήθηκε για άλλο αίτημα',
  ),
  keyClosed: conflict(
    'This request was called off before it arrived',
    'Αυτό το αίτημα ακυρώθηκε πριν φτάσει',
  ),
  busy: conflict(
    'Someone else changed this at the same moment. Try again',
    'Κάποιος άλλος το άλλαξε την ίδια στιγμή. Δοκίμασε ξανά',
  ),
  signInNeeded: refusal(
    401,
    'Sign in to do this',
    'Συνδέσου για να συνεχίσεις',
  ),
  forbidden: forbidden('You cannot do this', 'Δεν μπορείς να το κάνεις αυτό'),
  notFound: refusal(
    404,
    'This is not here any more, or never was',
    'Αυτό δεν υπάρχει πια ή δεν υπήρξε ποτέ',
  ),
  bodyTooLarge: refusal(
    413,
    'This is too large to send',
    'Είναι πολύ μεγάλο για να σταλεί',
  ),
  tooFast: tooMany(
    'Too many tries. Wait a little and try again',
    'Πάρα πολλές προσπάθειες. Περίμενε λίγο και δοκίμασε ξανά',
  ),
  serverError: refusal(
    500,
    'Something went wrong on our side. Try again',
    'Κάτι πήγε στραβά από τη μεριά μας. Δοκίμασε ξανά',
  ),
  diskFull: refusal(
    503,
    'The server’s disk is full, so nothing can be saved just now',
    'Ο δίσκος του διακομιστή γέμισε και προς το παρόν δεν αποθηκεύεται τίποτα',
  ),
  unavailable: refusal(
    503,
    'The service is briefly unavailable. Try again',
    'Η υπηρεσία δεν είναι διαθέσιμη για λίγο. Δοκίμασε ξανά',
  ),
};
