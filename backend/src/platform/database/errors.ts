type CodedError = Error & {code?: string};

/** Drizzle wraps what the driver throws. */
export function rootCause(error: unknown): CodedError {
  if (!(error instanceof Error)) {
    return new Error(String(error));
  }
  return error.cause ? rootCause(error.cause) : error;
}

const hasCode = (error: unknown, codes: RegExp): boolean =>
  codes.test(String(rootCause(error).code));

/** A deadlock or a serialisation failure: the same transaction may well pass next time. */
export const isLostRace = (error: unknown): boolean =>
  hasCode(error, /^(40001|40P01)$/);

/** Says only that an earlier statement of its transaction failed. */
export const followsFailure = (error: unknown): boolean =>
  hasCode(error, /^25P02$/);

/** A character or a number that no column can hold. */
export const isUnstorableValue = (error: unknown): boolean =>
  hasCode(error, /^(22003|22021|22P05)$/);

/** The driver gives its own connection failures no code. */
export const isDatabaseAway = (error: unknown): boolean =>
  hasCode(
    error,
    /^(08...|53[13]00|57P0.|25P03|ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH)$/,
  ) ||
  /^Connection terminated|timeout exceeded when trying to connect|is not queryable$|^Query read timeout|^connect ENOENT|^(diskFull|unavailable)$/.test(
    rootCause(error).message,
  );
