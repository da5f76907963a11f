export type {Db} from './database/engine.ts';
export {builtOnce, idList, prepared, unseen} from './database/prepared.ts';
export {Encoded, read, slowWrite, write, type Route} from './http/route.ts';
export type {PageInput, WrittenPage} from './http/writtenPages.ts';
export {log, reportError} from './log.ts';
export {decodeCursor, encodeCursor, toPage} from './paging.ts';
export {
  hasLeft,
  hasSpent,
  refund,
  spend,
  trySpend,
  type Allowance,
} from './rateLimits.ts';
export {daysKept} from './retention.ts';
export {deleteRowsOf, idsOf} from './rows.ts';
export {digest, newToken} from './secrets.ts';
export {dropCachedSessions, type Caller} from './sessions.ts';
export type {Signal} from './signals.ts';
export type {Hub, Tell} from './sockets/hub.ts';
export {Retry, type Store, type Transaction} from './store.ts';
export type {Feature} from './feature.ts';
export {claimBacklog, setTimer, type TimerHandler} from './timers.ts';
export {byMail, type Mail} from './mail.ts';
export {
  dropDeliveries,
  queueMail,
  type Courier,
  type Parcel,
} from './outbox/deliveries.ts';
export type {Couriers} from './outbox/outbox.ts';
export {OperatorError} from './operatorError.ts';
export {closeKey} from './http/idempotency.ts';
