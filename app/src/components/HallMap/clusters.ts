import type {HallPin} from './types';

export interface Cluster {
  /** The first of its pins, which gives it its place. */
  lead: HallPin;
  pins: HallPin[];
  x: number;
  y: number;
}

/** Gathers pins so that no two touch areas of this size overlap. */
export function gatherPins(
  pins: HallPin[],
  place: (pin: HallPin) => [number, number],
  size: number,
): Cluster[] {
  const clusters: Cluster[] = [];
  for (const pin of pins) {
    const [x, y] = place(pin);
    const near = clusters.find(
      other => Math.abs(other.x - x) < size && Math.abs(other.y - y) < size,
    );
    if (near) {
      near.pins.push(pin);
    } else {
      clusters.push({lead: pin, pins: [pin], x, y});
    }
  }
  return clusters;
}
