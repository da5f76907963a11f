import type {ReactNode} from 'react';
import {useTheme} from 'theme';
import type {Cluster} from './clusters';
import type {HallPin} from './types';

const letter = {width: 8, height: 20};
const pinRadius = 16;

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
  const pins: Box[] = clusters.map(({x, y}) => ({
    x,
    y,
    width: 2 * pinRadius,
    height: 2 * pinRadius,
  }));
  const taken = [...pins];
  return places.map(place => {
    const [x, y] = locate(place);
    const box = {
      x,
      y,
      width: (place.name.length + 1) * letter.width,
      height: letter.height,
    };
    // A name goes under the pin that covers it, and no farther, or it would point to the wrong place.
    const covering = pins.find(pin => touch(pin, box));
    if (covering) {
      box.y = covering.y + pinRadius + letter.height / 2 + 1;
    }
    if (
      Math.abs(box.y - y) > 2.5 * pinRadius ||
      taken.some(other => touch(box, other))
    ) {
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
