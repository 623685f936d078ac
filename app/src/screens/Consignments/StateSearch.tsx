import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useFocusEffect } from "@react-navigation/native";
import { MAX_SEARCH_LENGTH } from "@textbook-tracker/domain";
import { useCallback, useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { searchConsignments } from "../../api/consignments";
import {
  Banner,
  EmptyState,
  FilterPills,
  Screen,
  SearchField,
  SkeletonCards,
} from "../../components/UI";
import { space } from "../../constants/layout";
import { strings } from "../../constants/strings";
import { useUser, useYearId } from "../../hooks/useRecords";
import { useScrollProps } from "../../hooks/useScrollProps";
import { explainError } from "../../utils/explain";
import { ConsignmentCard } from "./ConsignmentCard";

const words = strings.tracking.list;
const FILTERS = [
  { value: "all", label: words.all },
  { value: "discrepancy", label: words.unresolved },
];

/** Every consignment in the state, for an admin who is online. */
export function StateSearch(): ReactElement {
  const user = useUser();
  const year = useYearId();
  const [typed, setTyped] = useState("");
  const [filter, setFilter] = useState("all");
  const query = {
    year: year || undefined,
    search: typed.trim() || undefined,
    openDiscrepancy: filter === "discrepancy" || undefined,
  };
  const { data, error, refetch, fetchNextPage, hasNextPage, isFetching } = useInfiniteQuery({
    queryKey: ["consignments", user.id, query],
    queryFn: ({ pageParam }) => searchConsignments({ ...query, after: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    networkMode: "always",
  });
  const reload = useCallback(() => void refetch(), [refetch]);
  useFocusEffect(reload);
  const scrollProps = useScrollProps({ onRefresh: reload });
  const empty = data ? (
    <EmptyState
      icon="search-outline"
      title={strings.common.noMatches}
      message={words.noMatchesHint}
    />
  ) : (
    <SkeletonCards />
  );

  return (
    <Screen title={words.wholeState} subtitle={year} scroll={false}>
      <FlatList
        {...scrollProps}
        data={data?.pages.flatMap((page) => page.consignments)}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View style={styles.header}>
            <SearchField
              label={words.search}
              value={typed}
              maxLength={MAX_SEARCH_LENGTH}
              onChangeText={setTyped}
            />
            <FilterPills
              label={words.filter}
              options={FILTERS}
              value={filter}
              onChange={setFilter}
            />
            {error && (
              <Banner
                tone="error"
                message={explainError(error)}
                action={{ label: strings.common.retry, onPress: reload }}
              />
            )}
          </View>
        }
        ListEmptyComponent={error ? null : empty}
        onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
        renderItem={({ item }) => <ConsignmentCard consignment={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
