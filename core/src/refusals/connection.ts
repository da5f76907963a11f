import {refusal} from './define.ts';

/** Raised by a client when no answer came. */
export const connectionRefusals = {
  unreachable: refusal(
    503,
    'No connection. Check your signal and try again',
    'Δεν υπάρχει σύνδεση. Έλεγξε το σήμα σου και δοκίμασε ξανά',
  ),
  timedOut: refusal(
    504,
    'This is taking too long. Try again',
    'Η απάντηση αργεί πολύ. Δοκίμασε ξανά',
  ),
};
