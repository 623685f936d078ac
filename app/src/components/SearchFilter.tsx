import { keepPreviousData, type QueryKey, useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { Picker, type PickerOption } from "./UI";

export interface OptionSource {
  queryKey: QueryKey;
  find: (search: string) => Promise<PickerOption[]>;
}

interface Props extends OptionSource {
  label: string;
  /** The first option, which lifts the filter. */
  allLabel: string;
  value: PickerOption | null;
  onChange: (option: PickerOption | null) => void;
}

const all = "";

/** An optional filter, among options that the server searches. */
export function SearchFilter({
  label,
  allLabel,
  value,
  onChange,
  queryKey,
  find,
}: Props): ReactElement {
  const [typed, setTyped] = useState("");
  const search = typed.trim();
  const { data: found = [], isFetching } = useQuery({
    queryKey: [...queryKey, search],
    queryFn: () => find(search),
    placeholderData: keepPreviousData,
  });
  return (
    <Picker
      label={label}
      options={search === "" ? [{ value: all, label: allLabel }, ...found] : found}
      value={value?.value ?? all}
      placeholder={value?.label ?? allLabel}
      onChange={(id) => onChange(found.find((option) => option.value === id) ?? null)}
      onSearch={setTyped}
      loading={isFetching}
    />
  );
}
