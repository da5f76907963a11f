import type {ImportIssue, ImportReport} from '../contract/staffHalls.ts';
import {refusalMessage} from '../refusals/index.ts';
import type {HallColumn} from '../terms/halls.ts';
import type {Locale} from '../terms/players.ts';
import {sortAmenities} from './cells.ts';
import {hallColumnNames} from './columns.ts';
import {readHours, writeHours} from './hoursText.ts';
import {amenityNames} from './names.ts';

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

/** A cell of `toCells`, in the reader's language. */
export function cellText(
  column: HallColumn,
  cell: string,
  locale: Locale,
): string {
  switch (column) {
    case 'hours':
      return writeHours(readHours(cell) ?? [], locale);
    case 'amenities':
      return sortAmenities(cell)
        .known.map(amenity => amenityNames[locale][amenity])
        .join(', ');
    case 'retired':
      return {en: cell, el: cell === 'yes' ? 'ναι' : 'όχι'}[locale];
    default:
      return cell;
  }
}

/** "Latitude: 37.98", and so on for all that is known of a new hall. */
export function factLines(
  {facts}: ImportReport['added'][number],
  locale: Locale,
): string[] {
  return facts.map(
    ({column, value}) =>
      `${hallColumnNames[locale][column]}: ${cellText(column, value, locale)}`,
  );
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
