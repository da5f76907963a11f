import type {Position} from '@steka/core';

export interface HallPin extends Position {
  id: string;
  name: string;
}

export interface HallMapProps {
  pins: HallPin[];
  /** The cities to name, on a map that has no names of its own. */
  places?: HallPin[];
  /** The map shows a city's width around it, or all of Greece for null. */
  centre: Position | null;
  onOpen: (id: string) => void;
}
