import {hasWords} from '@steka/core';
import {SearchField} from 'components/Field';
import {ListRow} from 'components/ListRow';
import {PagedList} from 'components/PagedList';
import {Sheet} from 'components/Sheet';
import type {LoadState} from 'components/StateView';
import {useT} from 'i18n';
import {useState, type ReactNode} from 'react';
import {useTightSpace} from 'theme';

export interface Choice {
  id: string;
  title: string;
  detail?: string;
  /** What a search looks in. */
  words: string;
}

export interface ChoiceSheetProps {
  value: string | null | undefined;
  onChange: (id: string) => void;
  onClose: () => void;
  /** Offers "all of them" as the first row. */
  onClear?: () => void;
}

interface Props extends ChoiceSheetProps, LoadState {
  title: string;
  searchLabel: string;
  clearLabel: string;
  choices: Choice[];
  renderFooter?: (query: string) => ReactNode;
}

/** A sheet for choosing one of a list that is already on the device. */
export function SearchSheet({
  title,
  searchLabel,
  clearLabel,
  choices,
  renderFooter,
  value,
  onChange,
  onClear,
  onClose,
  loading,
  error,
  onRetry,
}: Props): ReactNode {
  const t = useT();
  const [query, setQuery] = useState('');
  const matching = choices.filter(({words}) => hasWords(words, query));
  const footer = renderFooter?.(query);
  // With large text it follows the choices, or it would leave them no room.
  const footerScrolls = useTightSpace() && matching.length > 0;
  return (
    <Sheet
      fixed
      title={title}
      onClose={onClose}
      footer={footerScrolls ? undefined : footer}
      top={
        <SearchField
          label={searchLabel}
          value={query}
          onChangeText={setQuery}
        />
      }>
      <PagedList
        dense
        items={matching}
        footer={footerScrolls ? footer : undefined}
        keyOf={({id}) => id}
        loading={loading}
        error={choices.length ? undefined : error}
        onRetry={onRetry}
        empty={{
          icon: 'search',
          title: t('play.pick.nothingFound'),
          text: t('play.pick.tryOtherWords'),
        }}
        header={
          onClear &&
          !query && (
            <ListRow
              title={clearLabel}
              selected={!value}
              onPress={() => {
                onClear();
                onClose();
              }}
            />
          )
        }
        renderItem={({id, words, ...row}) => (
          <ListRow
            {...row}
            selected={id === value}
            onPress={() => {
              onChange(id);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}
