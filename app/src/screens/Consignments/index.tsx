import { consignmentNumber, mayDispatch } from "@textbook-tracker/domain";
import { useMemo, useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { ConsignmentFacts } from "../../components/ConsignmentFacts";
import { OfflineBanner } from "../../components/OfflineBanner";
import { statusLabel } from "../../components/StatusTag";
import {
  Button,
  Card,
  EmptyState,
  FilterPills,
  Screen,
  SearchField,
  SkeletonCards,
  Text,
} from "../../components/UI";
import { YearPicker } from "../../components/YearPicker";
import { space } from "../../constants/layout";
import { strings } from "../../constants/strings";
import { useConsignments, useFromWorkspace, useUser, useYearId } from "../../hooks/useRecords";
import { useScrollProps } from "../../hooks/useScrollProps";
import type { StackProps } from "../../navigation/routes";
import { syncNow, useSync } from "../../state/sync";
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
        renderItem={({ item }) => (
          <Card
            label={[
              consignmentNumber(item.id),
              statusLabel(item),
              words.from(item.from.name),
              words.to(item.to.name),
            ].join(", ")}
            onPress={() => navigation.navigate("ConsignmentDetail", { shipmentId: item.id })}
          >
            <Text variant="cardTitle">{consignmentNumber(item.id)}</Text>
            <ConsignmentFacts consignment={item} />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md }, year: { alignSelf: "flex-start" } });
