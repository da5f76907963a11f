import type {SceneGroup} from 'navigation/routes';
import {ContestNoShowScene} from 'scenes/contestNoShow';
import {DisputeResultScene} from 'scenes/disputeResult';
import {LogGameScene} from 'scenes/logGame';
import {MyRecordScene} from 'scenes/myRecord';
import {PlayerScene} from 'scenes/player';
import {ProfileScene} from 'scenes/profile';
import {RateScene} from 'scenes/rate';
import {ReportResultScene} from 'scenes/reportResult';
import {RivalsScene} from 'scenes/rivals';

export const resultsScenes = {
  Profile: ProfileScene,
  ReportResult: ReportResultScene,
  DisputeResult: DisputeResultScene,
  ContestNoShow: ContestNoShowScene,
  LogGame: LogGameScene,
  Rate: RateScene,
  Player: PlayerScene,
  MyRecord: MyRecordScene,
  Rivals: RivalsScene,
} satisfies SceneGroup;
