import {readFile, writeFile} from 'node:fs/promises';
import {basename} from 'node:path';
import {
  cellText,
  dataCredits,
  factLines,
  hallColumnNames,
  importIssueText,
  importSummary,
  locales,
  type ImportReport,
  type Locale,
} from '@steka/core';
import {Option, type Command} from 'commander';
import {importHalls, previewImport} from '../halls/files/importHalls.ts';
import {readHallFile} from '../halls/files/readHallFile.ts';
import {writeCsv} from '../halls/files/writeCsv.ts';
import {addSampleHalls} from '../halls/seed.ts';
import {allHalls} from '../halls/store.ts';
import {OperatorError} from '../platform/index.ts';
import {withStore} from './withStore.ts';

const endings = {
  en: {
    refused: 'Nothing was imported.',
    previewed: 'This is a preview: nothing was changed.',
    imported: 'Imported.',
  },
  el: {
    refused: 'Δεν έγινε εισαγωγή.',
    previewed: 'Προεπισκόπηση: δεν άλλαξε τίποτα.',
    imported: 'Η εισαγωγή έγινε.',
  },
} satisfies Record<Locale, object>;

function fileFailed(error: Error): never {
  throw new OperatorError(error.message);
}

function previewLines(report: ImportReport, locale: Locale): string[] {
  return [
    ...report.added.flatMap(hall => [
      `+ ${hall.name} (${hall.cityId})`,
      ...factLines(hall, locale).map(line => `    ${line}`),
    ]),
    ...report.changed.flatMap(({name, cityId, changes}) => [
      `~ ${name} (${cityId})`,
      ...changes.map(
        ({column, before, after}) =>
          `    ${hallColumnNames[locale][column]}: "${cellText(column, before, locale)}" → "${cellText(column, after, locale)}"`,
      ),
    ]),
    ...report.notes.map(note => `! ${importIssueText(note, locale)}`),
    ...(report.osm ? [dataCredits[locale].osm] : []),
    importSummary(report, locale),
  ];
}

async function importFile(
  path: string,
  {
    dryRun,
    language,
    reason = basename(path),
  }: {dryRun?: boolean; language: Locale; reason?: string},
): Promise<void> {
  const file = await readHallFile(await readFile(path).catch(fileFailed));
  const report = await withStore(store =>
    dryRun
      ? previewImport(store.db, file)
      : store.transaction(tx =>
          importHalls(tx, file, {moderatorId: null, reason}),
        ),
  );
  const {refused, previewed, imported} = endings[language];
  if (report.problems.length > 0) {
    const issues = [...report.problems, ...report.notes];
    throw new OperatorError(
      [...issues.map(issue => importIssueText(issue, language)), refused].join(
        '\n',
      ),
    );
  }
  console.log(
    [...previewLines(report, language), dryRun ? previewed : imported].join(
      '\n',
    ),
  );
}

async function exportFile(path?: string): Promise<void> {
  const csv = writeCsv(await withStore(store => allHalls(store.db)));
  if (path) {
    await writeFile(path, csv).catch(fileFailed);
  } else {
    process.stdout.write(csv);
  }
}

async function addSamples(): Promise<void> {
  const added = await withStore(store => addSampleHalls(store.db));
  console.log(
    added > 0
      ? `Added ${added} made-up halls. The first real import retires them.`
      : 'The directory already has halls, so no samples were added.',
  );
}

export function addHallsCommand(program: Command): void {
  const halls = program
    .command('halls')
    .description('manage the hall directory');
  halls
    .command('import')
    .argument(
      '<file>',
      'an Excel workbook, a UTF-8 CSV, or an Overpass JSON export',
    )
    .option('--dry-run', 'only show what would change')
    .option('--reason <text>', 'for the audit log; the file’s name if left out')
    .addOption(
      new Option('--language <code>', 'of the report')
        .choices(locales)
        .default('en'),
    )
    .description('show what the file changes and apply it, all or nothing')
    .action(importFile);
  halls
    .command('export')
    .argument('[file]', 'standard output if left out')
    .description('write the directory as a CSV that imports back unchanged')
    .action(exportFile);
  halls
    .command('samples')
    .description('add made-up halls to an empty directory')
    .action(addSamples);
}
