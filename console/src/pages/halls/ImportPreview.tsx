import {
  cellText,
  factLines,
  hallColumnNames,
  importIssueText,
  importSummary,
  type ImportReport,
} from '@steka/core';
import type {ReactElement, ReactNode} from 'react';
import {useCityName} from '../../data/cities.ts';
import {useWords} from '../../i18n/index.ts';
import {OsmCredit} from './OsmCredit.tsx';

function Lines({title, lines}: {title: string; lines: string[]}): ReactNode {
  return (
    lines.length > 0 && (
      <div className="stack tight">
        <h3>
          {title} ({lines.length})
        </h3>
        <ul className="card import-lines" aria-label={title} tabIndex={0}>
          {lines.map((line, index) => (
            <li key={index}>{line}</li>
          ))}
        </ul>
      </div>
    )
  );
}

export function ImportPreview({report}: {report: ImportReport}): ReactElement {
  const {t, locale} = useWords();
  const cityName = useCityName();
  const named = (hall: {name: string; cityId: string}): string =>
    `${hall.name}, ${cityName(hall.cityId)}`;
  const changes = report.changed.flatMap(hall =>
    hall.changes.map(
      ({column, before, after}) =>
        `${named(hall)} · ${hallColumnNames[locale][column]}: ${cellText(column, before, locale) || t('halls.unknown')} → ${cellText(column, after, locale) || t('halls.unknown')}`,
    ),
  );
  return (
    <>
      {report.problems.length === 0 && (
        <p role="status">{importSummary(report, locale)}</p>
      )}
      {report.gamesAhead && (
        <p className="card">{t('halls.gamesAhead', report.gamesAhead)}</p>
      )}
      <Lines
        title={t('halls.import.problems')}
        lines={report.problems.map(issue => importIssueText(issue, locale))}
      />
      <Lines
        title={t('halls.import.notes')}
        lines={report.notes.map(issue => importIssueText(issue, locale))}
      />
      <Lines
        title={t('halls.import.added')}
        lines={report.added.map(hall =>
          [named(hall), ...factLines(hall, locale)].join(' · '),
        )}
      />
      <Lines title={t('halls.import.changed')} lines={changes} />
      <OsmCredit shown={report.osm} />
    </>
  );
}
