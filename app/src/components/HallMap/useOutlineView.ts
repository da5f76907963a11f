import type {Position} from '@steka/core';
import {geoMercator} from 'd3-geo';
import {select} from 'd3-selection';
import {
  zoom,
  zoomIdentity,
  type D3ZoomEvent,
  type ZoomTransform,
} from 'd3-zoom';
import {useCallback, useEffect, useRef, useState, type RefObject} from 'react';
import greece from './greece.json';

const projection = geoMercator()
  .scale(greece.scale)
  .translate([greece.x, greece.y]);

/** Where a position lies on the outline's own square. */
export function onOutline({lat, lng}: Position): [number, number] {
  return projection([lng, lat]) ?? [0, 0];
}

/** About 20 km, in the outline's units. */
const cityWidth = 25;
const scales = {widest: 0.2, closest: 400};

interface OutlineView {
  surface: RefObject<SVGSVGElement | null>;
  transform: ZoomTransform;
  closest: boolean;
  /** Zooms, and brings a position to the middle if one is given. */
  zoomBy: (factor: number, onto?: Position) => void;
}

/** Pans and zooms the outline by drag, wheel and pinch. `side` is the map's shorter side. */
export function useOutlineView(
  centre: Position | null,
  side: number,
): OutlineView {
  const surface = useRef<SVGSVGElement>(null);
  const [transform, setTransform] = useState(zoomIdentity);
  const [gestures] = useState(() =>
    zoom<SVGSVGElement, unknown>()
      .scaleExtent([scales.widest, scales.closest])
      .translateExtent([
        [-100, -100],
        [greece.size + 100, greece.size + 100],
      ])
      .on('zoom', (event: D3ZoomEvent<SVGSVGElement, unknown>) =>
        setTransform(event.transform),
      ),
  );

  const show = useCallback(
    (scale: number, point?: [number, number]) => {
      if (surface.current) {
        const svg = select(surface.current).call(gestures);
        gestures.scaleTo(svg, scale);
        if (point) {
          gestures.translateTo(svg, ...point);
        }
      }
    },
    [gestures],
  );

  const [x, y] = centre
    ? onOutline(centre)
    : [greece.size / 2, greece.size / 2];
  const width = centre ? cityWidth : greece.size * 1.1;
  useEffect(() => show(side / width, [x, y]), [show, side, width, x, y]);

  return {
    surface,
    transform,
    closest: transform.k >= scales.closest,
    zoomBy: (factor, onto) =>
      show(transform.k * factor, onto && onOutline(onto)),
  };
}
