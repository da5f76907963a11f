import {refusal} from './define.ts';

export const hallRefusals = {
  tooFarToCheckIn: refusal(
    409,
    'Check in when you are within 200 m of the hall',
    'Κάνε check-in όταν είσαι έως 200 μ. από την αίθουσα',
  ),
  hallRetired: refusal(
    409,
    'This hall is no longer listed. Choose another',
    'Η αίθουσα δεν είναι πια στον κατάλογο. Διάλεξε άλλη',
  ),
};
