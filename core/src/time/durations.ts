/** Milliseconds since 1970, UTC. Rules and tables hold time in this one form. */
export type Instant = number;

export const minutes = (count: number): number => count * 60_000;
export const hours = (count: number): number => count * minutes(60);
export const days = (count: number): number => count * hours(24);

export const toIso = (at: Instant): string => new Date(at).toISOString();
export const toIsoOrNull = (at: Instant | null): string | null =>
  at === null ? null : toIso(at);
