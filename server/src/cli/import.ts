import { access, constants, stat } from "node:fs/promises";
import {
  placeOfFault,
  type ImportOutcome,
  type ImportProgress,
  type RecordKind,
} from "@textbook-tracker/domain";
import { Command } from "commander";
import { OperatorError } from "../failures";
import { importFile } from "../imports/importFile";
import { dataOption, typedPath, withDatabase, type DataOptions } from "./dataOption";
import { COLUMNS_HELP, kindArgument } from "./kindArgument";

const CLEAR_LINE = "\r\x1b[K";

function showProgress({ step, done, total }: ImportProgress): void {
  if (process.stderr.isTTY)
    process.stderr.write(
      `${CLEAR_LINE}${step}${done ? ` ${Math.floor((100 * done) / total)}%` : ""}`,
    );
}

/** A file's text must not be able to steer the terminal. */
const printable = (line: string): string => line.replace(/\p{Cc}/gu, " ");

function report(kind: RecordKind, outcome: ImportOutcome): void {
  if (outcome.status === "refused") {
    const { faults, faultCount } = outcome;
    const lines = faults.map((fault) =>
      printable([placeOfFault(fault), fault.message].filter(Boolean).join(": ")),
    );
    const shown =
      faultCount > faults.length ? `, of which the first ${faults.length} are shown` : "";
    throw new OperatorError(
      [
        ...lines,
        `Nothing was loaded: ${faultCount} ${faultCount === 1 ? "error" : "errors"}${shown}.`,
      ].join("\n"),
    );
  }
  const { status, added, changed, unchanged, ignoredColumns } = outcome;
  if (ignoredColumns.length > 0)
    console.warn(printable(`Ignored columns: ${ignoredColumns.join(", ")}.`));
  console.log(
    status === "loaded"
      ? `Loaded ${kind}: ${added} added, ${changed} changed, ${unchanged} unchanged.`
      : `Checked ${kind}: ${added} to add, ${changed} to change, ${unchanged} unchanged. Nothing was written.`,
  );
}

export const importCommand = new Command("import")
  .description("load a CSV or XLSX file: all of it or, with a non-zero exit, none")
  .addArgument(kindArgument())
  .argument("<file>", "a CSV file in UTF-8, or a workbook whose name ends in .xlsx")
  .option("--dry-run", "check the file and say what would change, without writing")
  .addOption(dataOption())
  .addHelpText("after", COLUMNS_HELP)
  .action(async (kind: RecordKind, file: string, options: DataOptions & { dryRun?: boolean }) => {
    const path = typedPath(file);
    const isReadable = await access(path, constants.R_OK).then(
      async () => (await stat(path)).isFile(),
      () => false,
    );
    if (!isReadable) throw new OperatorError(`There is no file that can be read at ${path}.`);
    const outcome = await withDatabase(options, (database) =>
      importFile(database, { kind, path, dryRun: options.dryRun, onProgress: showProgress }),
    );
    if (process.stderr.isTTY) process.stderr.write(CLEAR_LINE);
    report(kind, outcome);
  });
