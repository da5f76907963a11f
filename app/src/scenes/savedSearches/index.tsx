import {Banner} from 'components/Banner';
import {IconButton} from 'components/IconButton';
import {Row, Stack} from 'components/Layout';
import {ListRow} from 'components/ListRow';
import {PagedList} from 'components/PagedList';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import type {ReactNode} from 'react';
import {makeStyles, useTightSpace} from 'theme';
import {useSavedSearches} from './useSavedSearches';

export function SavedSearchesScene(): ReactNode {
  const t = useT();
  const {popTo} = useAppNavigation();
  const styles = useStyles();
  const tight = useTightSpace();
  const {list, remove} = useSavedSearches();
  return (
    <Screen
      fixed
      title={t('players.links.SavedSearches')}
      top={remove.error && <Banner tone="error" text={remove.error} />}>
      <PagedList
        {...list}
        dense
        keyOf={search => search.id}
        header={
          list.items.length > 0 && (
            <Text tone="muted">{t('community.searches.intro')}</Text>
          )
        }
        empty={{
          icon: 'bookmark',
          title: t('community.searches.empty'),
          text: t('community.searches.emptyText'),
          action: {
            label: t('community.searches.discover'),
            online: false,
            onPress: () => popTo('Tabs', {screen: 'Discover'}),
          },
        }}
        renderItem={({id, title, detail, showGames}) => (
          <Row wrap={tight}>
            <Stack grow gap="none" style={tight && styles.wide}>
              <ListRow
                icon={showGames ? 'bookmark-check' : 'bookmark'}
                title={title}
                detail={detail}
                onPress={showGames}
              />
              {!showGames && (
                <Text variant="small" tone="gold">
                  {t('finding.deadSearch')}
                </Text>
              )}
            </Stack>
            <IconButton
              icon="trash-2"
              label={t('community.searches.deleteName', {
                name: `${title}, ${detail}`,
              })}
              disabled={remove.disabled}
              onPress={() => remove.run({id})}
            />
          </Row>
        )}
      />
    </Screen>
  );
}

// With large text a long name needs the whole width, and the bin goes below.
const useStyles = makeStyles(() => ({wide: {minWidth: '100%'}}));
