export {
  isInPlay,
  otherSide,
  usualHouseRules,
  type Board,
  type BoardRules,
  type HouseRules,
  type Side,
  type Tap,
} from './board.ts';
export * from './figures.ts';
export {longestRun} from './innings.ts';
export * from './taps.ts';
