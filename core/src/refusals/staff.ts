import {refusal} from './define.ts';

export const staffRefusals = {
  moderatorAccount: refusal(
    403,
    'Only the operator can do this to a moderator’s account',
    'Σε λογαριασμό συντονιστή αυτό το κάνει μόνο ο διαχειριστής του διακομιστή',
  ),
  alreadyDone: refusal(
    409,
    'This has already been done, perhaps by another moderator',
    'Αυτό έχει ήδη γίνει, ίσως από άλλον συντονιστή',
  ),
};
