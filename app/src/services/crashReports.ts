import * as Sentry from '@sentry/react-native';
import {buildSettings} from './buildSettings';
import type {CrashReports} from './types';

const {sentryDsn} = buildSettings;

export const crashReports: CrashReports = {
  start: () => {
    if (!sentryDsn) {
      return;
    }
    Sentry.init({
      dsn: sentryDsn,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      // Breadcrumbs hold addresses, and so the names searched for and reset tokens.
      maxBreadcrumbs: 0,
      beforeSend: ({user, request, extra, breadcrumbs, ...event}) => event,
    });
  },
  report: error => {
    if (sentryDsn) {
      Sentry.captureException(error);
    }
  },
};
