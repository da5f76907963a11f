import type {ImportIssue, ImportReport} from '../contract/staffHalls.ts';
import {refusalMessage} from '../refusals/index.ts';
import type {Locale} from '../terms/players.ts';
import {hallColumnNames} from './columns.ts';

const rowWord: Record<Locale, string> = {en: 'Row', el: 'Γραμμή'};

/** `Row 7, City "Atlantis": This is not one of the directory's cities` */
export function importIssueText(issue: ImportIssue, locale: Locale): string {
  const {row, column, value} = issue;
  const cell = [
    column && hallColumnNames[locale][column],
    value && `"${value}"`,
  ]
    .filter(Boolean)
    .join(' ');
  const place = [
    typeof row === 'number' ? `${rowWord[locale]} ${row}` : row,
    cell,
  ]
    .filter(Boolean)
    .join(', ');
  return [place, refusalMessage(issue, locale)].filter(Boolean).join(': ');
}

export function importSummary(
  {added, changed, unchanged, retiredSamples}: ImportReport,
  locale: Locale,
): string {
  return {
    en: `New: ${added.length}. Changed: ${changed.length}. Unchanged: ${unchanged}. Sample halls retired: ${retiredSamples}.`,
    el: `Νέες: ${added.length}. Με αλλαγές: ${changed.length}. Χωρίς αλλαγή: ${unchanged}. Δείγματα που αποσύρονται: ${retiredSamples}.`,
  }[locale];
}
