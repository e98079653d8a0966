import { FlatList } from "react-native";
import { Stack } from "./layout";
import { QueryPlaceholder, Spinner, StaleDataBanner } from "./QueryState";
import { useScrollProps } from "./ScrollContent";

/** A virtualised list of `items`. `renderItem` receives the item itself. */
export function List({
  items,
  renderItem,
  getKey = (item) => item.id,
  header,
  footer,
  empty,
  onRefresh,
  ...props
}) {
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={getKey}
      ListHeaderComponent={header ? <Stack>{header}</Stack> : null}
      ListFooterComponent={footer ? <Stack>{footer}</Stack> : null}
      ListEmptyComponent={empty}
      {...useScrollProps(onRefresh)}
      {...props}
    />
  );
}

/** Returns the items of a query whose data is an array, one page, or the pages of an endless list. */
export function listQueryItems({ currentData }) {
  return (
    currentData?.pages?.flatMap((page) => page.items) ?? currentData?.items ?? currentData ?? []
  );
}

/** A List of an RTK Query result, with its loading, error and offline states, and paging. */
export function QueryList({ query, items = listQueryItems(query), header, empty, ...props }) {
  const hasHeader = header || (query.isError && query.currentData);
  return (
    <List
      items={items}
      header={
        hasHeader && (
          <>
            {header}
            <StaleDataBanner query={query} />
          </>
        )
      }
      footer={query.isFetchingNextPage && <Spinner />}
      empty={query.currentData ? empty : <QueryPlaceholder query={query} />}
      onRefresh={query.refetch}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      {...props}
    />
  );
}
