import {refusal} from './define.ts';

export const generalRefusals = {
  required: refusal(422, 'Fill this in', 'Συμπλήρωσε αυτό το πεδίο'),
  invalid: refusal(422, 'This value is not valid', 'Η τιμή δεν είναι έγκυρη'),
  tooLong: refusal(
    422,
    'Use at most {max} characters',
    'Γράψε έως {max} χαρακτήρες',
  ),
  tooShort: refusal(
    422,
    'Use at least {min} characters',
    'Γράψε τουλάχιστον {min} χαρακτήρες',
  ),
  tooLarge: refusal(422, 'At most {max}', 'Έως {max}'),
  tooSmall: refusal(422, 'At least {min}', 'Τουλάχιστον {min}'),
  badCharacter: refusal(
    422,
    'Remove the character that cannot be shown',
    'Αφαίρεσε τον χαρακτήρα που δεν εμφανίζεται',
  ),
  rephrase: refusal(422, 'Please rephrase', 'Διατύπωσέ το αλλιώς'),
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
  keyReused: refusal(
    422,
    'This Idempotency-Key was used for another request',
    'Αυτό το Idempotency-Key χρησιμοποιήθηκε για άλλο αίτημα',
  ),
  keyClosed: refusal(
    409,
    'This request was called off before it arrived',
    'Αυτό το αίτημα ακυρώθηκε πριν φτάσει',
  ),
  busy: refusal(
    409,
    'Someone else changed this at the same moment. Try again',
    'Κάποιος άλλος το άλλαξε την ίδια στιγμή. Δοκίμασε ξανά',
  ),
  signInNeeded: refusal(
    401,
    'Sign in to do this',
    'Συνδέσου για να συνεχίσεις',
  ),
  forbidden: refusal(
    403,
    'You cannot do this',
    'Δεν μπορείς να το κάνεις αυτό',
  ),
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
  tooFast: refusal(
    429,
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
