import type {Server} from '@steka/client';
import {appApi} from '@steka/core';
import {buildInfo} from 'services/buildInfo';

export const server: Server = {
  serverUrl: buildInfo.serverUrl,
  endpoints: appApi,
  timeout: 15_000,
};
