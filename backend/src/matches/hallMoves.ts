import {and, inArray} from 'drizzle-orm';
import type {Work} from '../platform/index.ts';
import {matches} from '../tables/index.ts';

/** The feed files a post under its hall's city. A confirmed match follows too, as its seat may open again. */
export async function followHallMoves(
  work: Work,
  movedHalls: {id: string; cityId: string}[],
): Promise<void> {
  for (const [cityId, halls] of Map.groupBy(movedHalls, hall => hall.cityId)) {
    await work.db
      .update(matches)
      .set({cityId})
      .where(
        and(
          inArray(
            matches.hallId,
            halls.map(hall => hall.id),
          ),
          inArray(matches.state, ['open', 'confirmed']),
        ),
      );
  }
}
