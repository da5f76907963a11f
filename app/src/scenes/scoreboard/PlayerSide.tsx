import {figuresOf, isInPlay, type Side} from '@steka/core';
import type {ReactNode} from 'react';
import {Panel} from './Panel';
import type {Table} from './useTable';

/** What the board means for one player's panel. */
export function PlayerSide({
  table,
  side,
}: {
  table: Table;
  side: Side;
}): ReactNode {
  const {rules, board, names, sideways, small} = table;
  const inPlay = isInPlay(board);
  const up = inPlay && board.turn === side;
  const carom = rules.discipline === 'carom';
  const caromAction = up ? 'addPoint' : 'passTurn';
  const action = carom ? caromAction : 'addFrame';
  const turnMark = carom ? 'atTable' : 'breaks';
  const ball = side === rules.opener ? 'white' : 'caromYellow';
  return (
    <Panel
      {...figuresOf(rules, board, side)}
      name={names[side]}
      ball={carom ? ball : null}
      mark={board.outcome === side ? 'winner' : up ? turnMark : null}
      run={up && carom ? board.run : (board.shootOut?.[side].at(-1) ?? null)}
      action={inPlay ? action : null}
      sideways={sideways}
      small={small}
      side={side}
      onTap={table.tap}
    />
  );
}
