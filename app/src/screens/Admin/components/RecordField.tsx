import { keepPreviousData, useQuery } from "@tanstack/react-query";
import {
  type ColumnName,
  dateField,
  type ListedKind,
  type RecordColumn,
  type RecordText,
  referredKind,
  roleField,
  ROLES,
  yesOrNoField,
} from "@textbook-tracker/domain";
import { type ComponentProps, type ReactElement, useState } from "react";
import { StyleSheet, type TextInputProps, View } from "react-native";
import { fetchRecords } from "../../../api/admin";
import { ChoiceChips, DateField, Picker, Text, TextField, Toggle } from "../../../components/UI";
import { Field } from "../../../components/UI/Field";
import { inline } from "../../../constants/layout";
import { strings } from "../../../constants/strings";
import { explainError } from "../../../utils/explain";
import { describeRecord, fieldLabel, recordsKey } from "../kinds";

interface Props {
  kind: ListedKind;
  column: RecordColumn;
  values: RecordText;
  /** The name of the record that the field refers to, while that is still the stored one. */
  storedName?: string;
  isLocked: boolean;
  error?: string;
  onChange: (text: string) => void;
}

const words = strings.admin;
const digits = { inputMode: "numeric" } as const;
const keyboards: Partial<Record<ColumnName, TextInputProps>> = {
  class: digits,
  pages: digits,
  quantity: digits,
};

type PickerProps = Omit<ComponentProps<typeof Picker<string>>, "options"> & {
  kind: ListedKind;
  isOptional?: boolean;
};

/** Chooses a record by its code, among those that the server finds. */
function RecordPicker({ kind, isOptional, error, ...picker }: PickerProps): ReactElement {
  const [typed, setTyped] = useState("");
  const search = typed.trim();
  const found = useQuery({
    queryKey: [recordsKey, kind, "options", search],
    queryFn: () => fetchRecords(kind, { search }),
    placeholderData: keepPreviousData,
  });
  const options = (found.data?.records ?? []).map((record) => ({
    value: record.values.code ?? record.id,
    ...describeRecord(kind, record),
  }));
  return (
    <Picker
      {...picker}
      options={isOptional && !search ? [{ value: "", label: words.none }, ...options] : options}
      error={error ?? (found.error ? explainError(found.error) : undefined)}
      loading={found.isFetching}
      onSearch={setTyped}
    />
  );
}

export function RecordField({
  kind,
  column,
  values,
  storedName,
  isLocked,
  error,
  onChange,
}: Props): ReactElement {
  const { name, schema, isOptional, isKey } = column;
  const value = values[name] ?? "";
  const field = { label: fieldLabel(kind, name), error };
  const referred = referredKind(column, values);

  if (isLocked)
    return (
      <Field {...field}>
        <Text>{[storedName, value].filter(Boolean).join(" · ")}</Text>
      </Field>
    );
  if (referred)
    return (
      <RecordPicker
        {...field}
        key={referred}
        kind={referred}
        isOptional={isOptional}
        value={value}
        hint={referred === "years" ? undefined : value}
        placeholder={storedName}
        onChange={onChange}
      />
    );
  if (schema === roleField)
    return (
      <ChoiceChips
        {...field}
        options={ROLES.map((role) => ({ value: role, label: words.roles[role] }))}
        value={value}
        onChange={onChange}
      />
    );
  if (schema === dateField)
    return <DateField {...field} value={value || null} onChange={(day) => onChange(day ?? "")} />;
  if (schema === yesOrNoField)
    return (
      <Field {...field} hideLabel>
        <View style={styles.toggle}>
          <Text variant="label" aria-hidden>
            {field.label}
          </Text>
          <Toggle
            label={field.label}
            value={value === "true"}
            onChange={(isOn) => onChange(String(isOn))}
          />
        </View>
      </Field>
    );
  return (
    <TextField
      {...field}
      {...keyboards[name]}
      hint={[isOptional && words.optional, words.fieldHints[name]].filter(Boolean).join(" · ")}
      autoCapitalize={isKey ? "none" : "words"}
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
    />
  );
}

const styles = StyleSheet.create({ toggle: { ...inline, justifyContent: "space-between" } });
