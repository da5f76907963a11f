import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Stack} from 'components/Layout';
import {useOffline} from 'components/Offline';
import {Section} from 'components/Section';
import {StateView, type EmptyState, type LoadState} from 'components/StateView';
import {useT} from 'i18n';
import {useState, type ReactNode} from 'react';
import {FlatList, RefreshControl} from 'react-native';
import {makeStyles, useTheme} from 'theme';

export interface Paged<Item> extends LoadState {
  items: readonly Item[];
  /** The spinner of a pull stays until what this returns has settled. */
  onRefresh?: () => unknown;
  /** Absent on the last page. */
  onMore?: () => void;
  loadingMore?: boolean;
}

interface Props<Item> extends Paged<Item> {
  renderItem: (item: Item, index: number) => ReactNode;
  keyOf: (item: Item) => string;
  /** A heading stands over each run of items that share it. */
  headingOf?: (item: Item) => string | undefined;
  empty: EmptyState;
  /** Scrolls with the items. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Leaves room at the end for a floating button. */
  underFloating?: boolean;
  /** For rows, which need less room between them than cards. */
  dense?: boolean;
}

/** The one on show, and three each way for a fast flick. */
const screensMounted = 7;

export function PagedList<Item>({
  items,
  renderItem,
  keyOf,
  headingOf,
  empty,
  header,
  footer,
  underFloating,
  dense,
  onRefresh,
  onMore,
  loadingMore,
  loading,
  error,
  onRetry,
}: Props<Item>): ReactNode {
  const styles = useStyles();
  const {colors} = useTheme();
  const t = useT();
  const offline = useOffline();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await Promise.allSettled([onRefresh?.()]);
    setRefreshing(false);
  };
  const failure = items.length > 0 && !offline && !!error && (
    <Banner tone="error" text={error}>
      {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
    </Banner>
  );
  const row = dense ? styles.denseRow : styles.row;
  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({item, index}) => {
        const heading = headingOf?.(item);
        const previous = items[index - 1];
        return (
          <Stack style={row}>
            {heading && heading !== (previous && headingOf?.(previous)) && (
              <Section title={heading} />
            )}
            {renderItem(item, index)}
          </Stack>
        );
      }}
      windowSize={screensMounted}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        underFloating && styles.underFloating,
      ]}
      ListHeaderComponent={
        header ? <Stack style={row}>{header}</Stack> : undefined
      }
      ListEmptyComponent={
        <StateView
          loading={loading}
          error={error}
          onRetry={onRetry}
          empty={empty}
        />
      }
      ListFooterComponent={
        loadingMore ? (
          <StateView loading />
        ) : (
          failure || (footer ? <>{footer}</> : undefined)
        )
      }
      onEndReached={loadingMore || error ? undefined : () => onMore?.()}
      onEndReachedThreshold={1}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={colors.accentText}
            colors={[colors.accent]}
          />
        )
      }
    />
  );
}

const useStyles = makeStyles(({space}) => ({
  content: {flexGrow: 1, padding: space.md},
  // Not a gap: when the list's window ends in one, FlatList finds no row there and mounts them all.
  row: {paddingBottom: space.md},
  denseRow: {paddingBottom: space.xs},
  underFloating: {paddingBottom: 96},
}));
