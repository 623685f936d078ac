import { mayDispatch } from "@textbook-tracker/domain";
import { useMemo, useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { OfflineBanner } from "../../components/OfflineBanner";
import {
  Button,
  EmptyState,
  FilterPills,
  Screen,
  SearchField,
  SkeletonCards,
} from "../../components/UI";
import { YearPicker } from "../../components/YearPicker";
import { inline, space } from "../../constants/layout";
import { strings } from "../../constants/strings";
import { useConsignments, useFromWorkspace, useUser, useYearId } from "../../hooks/useRecords";
import { useScrollProps } from "../../hooks/useScrollProps";
import type { StackProps } from "../../navigation/routes";
import { syncNow, useSync } from "../../state/sync";
import { ConsignmentCard } from "./ConsignmentCard";
import { byUrgency, filtersFor, matching } from "./filters";

const words = strings.tracking;

export function Consignments({ navigation, route }: StackProps<"Consignments">): ReactElement {
  const user = useUser();
  const yearId = useYearId();
  const consignments = useConsignments();
  const hasSynced = useFromWorkspace((workspace) => workspace.syncedAt !== null);
  const isSyncing = useSync((state) => state.isSyncing);
  const [search, setSearch] = useState("");
  const scrollProps = useScrollProps({ onRefresh: () => void syncNow() });
  const filter = route.params?.filter ?? "all";

  const groups = useMemo(
    () =>
      filtersFor(user, yearId).map(({ keeps, ...choice }) => ({
        ...choice,
        members: consignments.filter(keeps),
      })),
    [consignments, user, yearId],
  );
  const shown = useMemo(
    () =>
      byUrgency(
        matching(groups.find(({ value }) => value === filter)?.members ?? [], search),
        user,
      ),
    [groups, filter, search, user],
  );
  const pills = groups
    .map(({ value, label, members }) => ({ value, label, count: members.length }))
    .filter(({ value, count }) => count > 0 || value === "all" || value === filter);

  const empty = pills.some(({ value, count }) => value === "all" && count > 0) ? (
    <EmptyState
      icon="search-outline"
      title={strings.common.noMatches}
      message={words.list.noMatchesHint}
    />
  ) : (
    <EmptyState icon="cube-outline" title={words.list.empty} message={words.list.emptyHint} />
  );

  return (
    <Screen
      title={words.list.title}
      scroll={false}
      footer={
        mayDispatch(user.role) && (
          <Button
            icon="paper-plane-outline"
            label={words.dispatch.title}
            onPress={() => navigation.navigate("NewDispatch")}
          />
        )
      }
    >
      <FlatList
        {...scrollProps}
        data={shown}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner />
            <View style={styles.year}>
              <YearPicker />
              {user.role === "state_admin" && (
                <Button
                  variant="text"
                  icon="globe-outline"
                  label={words.list.wholeState}
                  onPress={() => navigation.navigate("StateSearch")}
                />
              )}
            </View>
            <SearchField label={words.list.search} value={search} onChangeText={setSearch} />
            <FilterPills
              label={words.list.filter}
              options={pills}
              value={filter}
              onChange={(value) => navigation.setParams({ filter: value })}
            />
          </View>
        }
        ListEmptyComponent={!hasSynced && isSyncing ? <SkeletonCards /> : empty}
        renderItem={({ item }) => <ConsignmentCard consignment={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  year: { ...inline, flexWrap: "wrap", justifyContent: "space-between" },
});
