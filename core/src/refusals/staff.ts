import {conflict, forbidden} from './define.ts';

export const staffRefusals = {
  moderatorAccount: forbidden(
    'Only the operator can do this to a moderator’s account',
    'Σε λογαριασμό συντονιστή αυτό το κάνει μόνο ο διαχειριστής του διακομιστή',
  ),
  alreadyDone: conflict(
    'This has already been done, perhaps by another moderator',
    'Αυτό έχει ήδη γίνει, ίσως από άλλον συντονιστή',
  ),
};
