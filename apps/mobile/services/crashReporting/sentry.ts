import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '@/services/adapters';

import { scrubReport } from './scrubReport';

/** Starts Sentry, which also captures unhandled errors and native crashes. Without `dsn` it sends nothing. */
export function startCrashReporting(dsn: string | undefined): CrashReporter {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // The metadata holds SDK objects with cycles, and is never sent.
    beforeSend: ({ sdkProcessingMetadata, ...event }) => ({ ...scrubReport(event), sdkProcessingMetadata }),
    // Native crash reports bypass `beforeSend` but include breadcrumbs. Console ones hold arbitrary objects.
    beforeBreadcrumb: (breadcrumb) => (breadcrumb.category === 'console' ? null : scrubReport(breadcrumb)),
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
