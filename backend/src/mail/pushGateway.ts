import type {Instant, Locale, Notice, NoticeGroup} from '@steka/core';
import type {Parcel, Transaction} from '../platform/index.ts';

export interface Recipient {
  id: string;
  locale: Locale;
  /** Verified. */
  email: string;
}

export interface Push {
  notice: Notice;
  group: NoticeGroup;
  /** Set where the notice asks for a Yes or No. `until` is when silence costs the seat. */
  question: {until: Instant | null} | null;
}

/** A way to a player whose app is closed. It is given only notices that still hold, oldest first. */
export interface PushGateway {
  prepare(
    tx: Transaction,
    recipient: Recipient,
    pushes: [Push, ...Push[]],
  ): Promise<Parcel>;
}
