import {accountSubject} from './accounts/index.ts';
import {communitySubject} from './community/index.ts';
import {hallSubject} from './halls/index.ts';
import {matchSubject} from './matches/index.ts';
import {noticeSubject} from './notices/index.ts';
import type {Subject} from './platform/index.ts';
import {playerSearch} from './players/index.ts';
import {recordSubject} from './records/index.ts';
import {staffSubject} from './staff/index.ts';

const others = [
  matchSubject,
  playerSearch,
  communitySubject,
  hallSubject,
  recordSubject,
  staffSubject,
  noticeSubject,
];

export const subjects: Subject[] = [...others, accountSubject(others)];
