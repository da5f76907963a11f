export interface Totals {
  passed: number;
  failed: number;
}

/** Jest and Vitest write the same report. */
interface JestReport {
  numPassedTests: number;
  numTotalTests: number;
}

interface PlaywrightReport {
  stats: {expected: number; unexpected: number; flaky: number; skipped: number};
}

export type Report = JestReport | PlaywrightReport;

function count(report: Report): Totals {
  if ('stats' in report) {
    const {expected, unexpected, flaky, skipped} = report.stats;
    return {passed: expected, failed: unexpected + flaky + skipped};
  }
  return {
    passed: report.numPassedTests,
    failed: report.numTotalTests - report.numPassedTests,
  };
}

/** A test that was skipped has failed. So has a suite that crashed or ran nothing, whatever it counted. */
export function totalsOf(report: Report | null, exitedWell: boolean): Totals {
  const {passed, failed} = report ? count(report) : {passed: 0, failed: 0};
  return {passed, failed: Math.max(failed, exitedWell && passed > 0 ? 0 : 1)};
}
