import type {Position} from 'services/types';

export interface HallPin extends Position {
  id: string;
  name: string;
}

export interface HallMapProps {
  pins: HallPin[];
  /** The map shows a city's width around it, or all of Greece for null. */
  centre: Position | null;
  onOpen: (id: string) => void;
}
