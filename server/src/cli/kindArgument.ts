import { RECORD_COLUMNS, RECORD_KINDS } from "@textbook-tracker/domain";
import { Argument } from "commander";

export const kindArgument = (): Argument =>
  new Argument("<kind>", "the kind of record").choices(RECORD_KINDS);

export const COLUMNS_HELP = [
  "\nColumns, with optional ones in brackets:",
  ...RECORD_KINDS.map((kind) => {
    const names = RECORD_COLUMNS[kind].map(({ name, isOptional }) =>
      isOptional ? `[${name}]` : name,
    );
    return `  ${kind.padEnd(13)}${names.join(", ")}`;
  }),
].join("\n");
