import {
  compareTitles,
  describeTitle,
  dispatchSchema,
  MAX_VEHICLE_LENGTH,
  refuseDestination,
  refuseManifest,
} from "@textbook-tracker/domain";
import { useMemo, useState, type ReactElement } from "react";
import { OfflineBanner } from "../../components/OfflineBanner";
import { Banner, Button, Picker, Screen, SkeletonCards, TextField } from "../../components/UI";
import { strings } from "../../constants/strings";
import { useDirectory, useWorkspace, useYearId } from "../../hooks/useRecords";
import type { StackProps } from "../../navigation/routes";
import { notify } from "../../state/notices";
import { useSync } from "../../state/sync";
import { depotBalance, prefillsFor } from "../../sync/stock";
import { explainError } from "../../utils/explain";
import { BundleScanner } from "./components/BundleScanner";
import { DraftLine } from "./components/DraftLine";
import { resolutionsBy, withLine, withPrefill } from "./draft";
import { useDraft } from "./useDraft";

const words = strings.tracking.dispatch;

export function NewDispatch({ navigation, route }: StackProps<"NewDispatch">): ReactElement {
  const workspace = useWorkspace();
  const { user } = workspace;
  const { units, titles } = useDirectory();
  const chosenYearId = useYearId();
  const replaces = route.params?.replaces;
  const { draft, edit, forget } = useDraft(replaces);
  const [isScanning, setScanning] = useState(false);
  const [hasTried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  // The balance and the original follow every sync.
  useSync((state) => state.version);

  const destinations = useMemo(
    () =>
      [...units.values()]
        .filter((unit) => !refuseDestination(user, unit))
        .sort((a, b) => a.name.localeCompare(b.name))
        .map(({ id, name, code }) => ({ value: id, label: name, detail: code })),
    [units, user],
  );
  const titleOptions = useMemo(
    () =>
      [...titles.values()]
        .filter((title) => title.active)
        .sort(compareTitles)
        .map((title) => ({ value: title.id, label: describeTitle(title), detail: title.code })),
    [titles],
  );

  if (!draft)
    return (
      <Screen title={words.title}>
        <SkeletonCards />
      </Screen>
    );

  const { id, toUnitId, vehicle, lines, manifest } = draft;
  const original = replaces && workspace.records.consignment(replaces.shipmentId);
  const yearId = original?.yearId ?? chosenYearId;
  const balance = user.role === "block_official" ? depotBalance(workspace, yearId) : undefined;
  const parsed = dispatchSchema.safeParse({
    yearId,
    toUnitId,
    lines,
    vehicle: vehicle.trim() || undefined,
    replacesId: original?.id,
    labels: manifest.map(({ label }) => label),
  });
  const destinationProblem = toUnitId
    ? refuseDestination(user, units.get(toUnitId))?.message
    : words.chooseDestination;
  const problem =
    destinationProblem ??
    parsed.error?.issues[0]?.message ??
    refuseManifest(lines, manifest)?.message;
  const errorAt = (path: string): string | undefined =>
    hasTried
      ? parsed.error?.issues.find((issue) => issue.path.join(".") === path)?.message
      : undefined;
  const footerError = (hasTried && problem) || failure;

  function prefill(): void {
    if (!toUnitId) return notify(words.chooseDestination, "warning");
    const owed = Object.entries(prefillsFor(workspace, yearId).get(toUnitId) ?? {}).filter(
      ([titleId, copies]) => copies > 0 && titles.get(titleId)?.active,
    );
    if (owed.length) edit((sofar) => withPrefill(sofar, Object.fromEntries(owed)));
    else notify(words.nothingOwed, "primary");
  }

  const submit = (): void => {
    setTried(true);
    if (problem || !parsed.data) return;
    setBusy(true);
    workspace
      .save([
        { id, kind: "dispatch", payload: parsed.data },
        ...(original ? resolutionsBy(draft, original) : []),
      ])
      .then(
        () => {
          forget();
          navigation.replace("ConsignmentDetail", { shipmentId: id });
        },
        (error: unknown) => {
          setFailure(explainError(error));
          setBusy(false);
        },
      );
  };

  return (
    <Screen
      title={words.title}
      subtitle={`${strings.tracking.from(user.unit.name)} · ${yearId}`}
      footer={
        <>
          {footerError ? <Banner tone="error" message={footerError} /> : null}
          <Button icon="paper-plane-outline" label={words.submit} busy={busy} onPress={submit} />
        </>
      }
    >
      <OfflineBanner />
      <Picker
        label={words.destination}
        options={destinations}
        value={toUnitId}
        disabled={Boolean(original)}
        error={hasTried ? destinationProblem : undefined}
        onChange={(unitId) => edit((sofar) => ({ ...sofar, toUnitId: unitId }))}
      />
      {!original && (
        <Button variant="dashed" icon="list-outline" label={words.prefill} onPress={prefill} />
      )}
      <Button
        variant="dashed"
        icon="scan-outline"
        label={isScanning ? words.stopScanning : words.scan}
        onPress={() => setScanning(!isScanning)}
      />
      {isScanning && <BundleScanner edit={edit} />}
      {lines.map((line, index) => (
        <DraftLine
          key={line.titleId}
          line={line}
          edit={edit}
          bundleCount={manifest.filter((bundle) => bundle.titleId === line.titleId).length}
          balance={balance && (balance[line.titleId] ?? 0)}
          error={errorAt(`lines.${index}.quantity`)}
        />
      ))}
      <Picker<string>
        label={words.addTitle}
        value={null}
        error={errorAt("lines")}
        options={titleOptions.filter(({ value }) => !lines.some((line) => line.titleId === value))}
        onChange={(titleId) => edit((sofar) => withLine(sofar, titleId, 0))}
      />
      <TextField
        label={words.vehicle}
        value={vehicle}
        maxLength={MAX_VEHICLE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        error={errorAt("vehicle")}
        onChangeText={(text) => edit((sofar) => ({ ...sofar, vehicle: text }))}
      />
    </Screen>
  );
}
