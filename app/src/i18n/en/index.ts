import {account} from './account';
import {common} from './common';
import {community} from './community';
import {device} from './device';
import {finding} from './finding';
import {mail} from './mail';
import {hearing} from './hearing';
import {play} from './play';
import {players} from './players';
import {results} from './results';
import {scoreboard} from './scoreboard';
import {settings} from './settings';
import {times} from './times';
import {venues} from './venues';

export const en = {
  account,
  common,
  community,
  device,
  finding,
  mail,
  hearing,
  play,
  players,
  results,
  scoreboard,
  settings,
  times,
  venues,
};
