import * as Sentry from '@sentry/react-native';
import {buildSettings} from './buildSettings';
import type {CrashReports} from './types';

export const crashReports: CrashReports = {
  start: () => {
    if (!buildSettings.sentryDsn) {
      return;
    }
    Sentry.init({
      dsn: buildSettings.sentryDsn,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      // Breadcrumbs hold addresses, and so the names searched for and reset tokens.
      maxBreadcrumbs: 0,
      beforeSend: ({user, request, extra, breadcrumbs, ...event}) => event,
    });
  },
  report: error => {
    if (buildSettings.sentryDsn) {
      Sentry.captureException(error);
    }
  },
};
