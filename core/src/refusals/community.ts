import {refusal} from './define.ts';

export const communityRefusals = {
  notYourself: refusal(422, 'Choose another player', 'Διάλεξε άλλον παίκτη'),
};
