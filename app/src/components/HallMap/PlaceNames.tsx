import type {ReactNode} from 'react';
import {useTheme} from 'theme';
import type {Cluster} from './clusters';
import type {HallPin} from './types';

const letter = {width: 7, height: 14};
const pinRadius = 16;
/** Where a name may stand: on its city, or else clear of the pin that covers it. */
const shifts = [0, 24, -24, 36, -36];

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const touch = (one: Box, other: Box): boolean =>
  Math.abs(one.x - other.x) * 2 < one.width + other.width &&
  Math.abs(one.y - other.y) * 2 < one.height + other.height;

interface Props {
  places: HallPin[];
  clusters: Cluster[];
  locate: (place: HallPin) => [number, number];
}

/** As many cities' names as fit between the pins, in the order given. */
export function PlaceNames({places, clusters, locate}: Props): ReactNode {
  const {colors} = useTheme();
  const taken: Box[] = clusters.map(({x, y}) => ({
    x,
    y,
    width: 2 * pinRadius,
    height: 2 * pinRadius,
  }));
  return places.map(place => {
    const [x, y] = locate(place);
    const box = shifts
      .map(shift => ({
        x,
        y: y + shift,
        width: place.name.length * letter.width,
        height: letter.height,
      }))
      .find(each => !taken.some(other => touch(each, other)));
    if (!box) {
      return null;
    }
    taken.push(box);
    return (
      <text
        key={place.id}
        x={box.x}
        y={box.y}
        textAnchor="middle"
        dominantBaseline="central"
        fontFamily="system-ui, sans-serif"
        fontSize={12}
        fontWeight="bold"
        fill={colors.text}
        stroke={colors.card}
        strokeWidth={3}
        paintOrder="stroke"
        pointerEvents="none">
        {place.name}
      </text>
    );
  });
}
