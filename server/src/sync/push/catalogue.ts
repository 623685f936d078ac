import { invalid, type Refusal } from "@textbook-tracker/domain";
import { sql } from "drizzle-orm";
import { arrayOf, queryOne, type Transaction } from "../../db/database";

export type CatalogueCheck = (yearId: string, titleIds: string[]) => Refusal | null;

/** Reads once which of the titles exist, for any number of items to be checked against. */
export async function catalogueCheck(
  tx: Transaction,
  allTitleIds: string[],
): Promise<CatalogueCheck> {
  const { years, titles } = await queryOne<{ years: string[]; titles: string[] }>(
    tx,
    sql`select array(select id from academic_years) as years,
      array(select id::text from titles where id = any (${arrayOf("uuid", new Set(allTitleIds))})) as titles`,
  );
  const knownTitles = new Set(titles);
  return (yearId, titleIds) => {
    if (!years.includes(yearId))
      return invalid(`There is no academic year ${yearId}. Choose another year.`);
    return titleIds.every((id) => knownTitles.has(id))
      ? null
      : invalid("A title is not in the catalogue. Sync, then choose the titles again.");
  };
}
