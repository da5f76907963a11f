import {accountFeature} from './accounts/index.ts';
import {communityFeature} from './community/index.ts';
import {hallFeature} from './halls/index.ts';
import {linkFeature} from './links/index.ts';
import {mailFeature} from './mail/index.ts';
import {matchFeature} from './matches/index.ts';
import {noticeFeature} from './notices/index.ts';
import type {Feature} from './platform/index.ts';
import {playerSearch} from './players/index.ts';
import {privacyFeature} from './privacy/index.ts';
import {recordFeature} from './records/index.ts';
import {fakesRoute} from './staff/fakes.ts';
import {staffFeature} from './staff/index.ts';

const others = [
  matchFeature,
  playerSearch,
  communityFeature,
  hallFeature,
  recordFeature,
  staffFeature,
  linkFeature,
  noticeFeature,
  mailFeature,
  privacyFeature,
];

export const features: Feature[] = [
  ...others,
  accountFeature(others),
  {routes: [fakesRoute(others)]},
];
