import {decisionOutcomes} from '../terms/matches.ts';
import type {Endpoint} from './endpoint.ts';

export const staffActionKinds = [
  ...decisionOutcomes,
  'reportClosed',
  'suspended',
  'restored',
  'commentRemoved',
  'resetLinkIssued',
  'hallCreated',
  'hallEdited',
  'hallRetired',
  'hallReopened',
  'hallsImported',
  'correctionApplied',
  'correctionRejected',
] as const;
export type StaffAction = (typeof staffActionKinds)[number];

export const staffApi = {} as const satisfies Record<string, Endpoint>;
