import {usePages, type Pages} from '@steka/client';
import type {HallCorrection, HallSuggestion} from '@steka/core';
import {useState, type ReactElement} from 'react';
import {Paged} from '../../components/Loaded.tsx';
import {Page} from '../../components/Page.tsx';
import {useWords} from '../../i18n/index.ts';
import {OsmCredit} from './OsmCredit.tsx';
import {CorrectionCard, SuggestionCard} from './QueueCards.tsx';

type Item = HallCorrection | HallSuggestion;

/** The item being edited keeps its place, and its form, after a colleague has closed it. */
function including(open: Item[], edited?: Item): Item[] {
  return !edited || open.some(({id}) => id === edited.id)
    ? open
    : [...open, edited].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

export function CorrectionsPage(): ReactElement {
  const {t} = useWords();
  const suggestions = usePages('hallSuggestions', {});
  const corrections = usePages('hallCorrections', {});
  const [edited, setEdited] = useState<Item>();
  const [editedSuggestion, editedCorrection] =
    edited && 'hall' in edited ? [undefined, edited] : [edited, undefined];
  const missing = including(suggestions.items, editedSuggestion);
  const wrong = including(corrections.items, editedCorrection);

  const queue = (pages: Pages<Item>, items: Item[]): ReactElement => (
    <Paged pages={{...pages, items}} empty={t('halls.corrections.empty')}>
      {() => (
        <div className="stack">
          {items.map(item => {
            const controls = {
              editing: item.id === edited?.id,
              waiting: Boolean(edited ?? pages.fetching),
              onEdit: (editing: boolean) =>
                setEdited(editing ? item : undefined),
            };
            return 'hall' in item ? (
              <CorrectionCard key={item.id} correction={item} {...controls} />
            ) : (
              <SuggestionCard key={item.id} suggestion={item} {...controls} />
            );
          })}
          <OsmCredit
            shown={items.some(
              item => 'hall' in item && item.hall.source === 'osm',
            )}
          />
        </div>
      )}
    </Paged>
  );

  // Missing halls come first: their players cannot post until they are listed.
  return (
    <Page title={t('nav.corrections.label')} intro={t('nav.corrections.hint')}>
      {(missing.length > 0 || suggestions.error) && queue(suggestions, missing)}
      {(missing.length === 0 || wrong.length > 0 || corrections.error) &&
        queue(corrections, wrong)}
    </Page>
  );
}
