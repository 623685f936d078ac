import {
  type Dashboard,
  dashboardSchema,
  type Report,
  type ReportQuery,
  reportSchema,
  type UnitChoicesQuery,
  unitChoicesSchema,
  type UnitRef,
  withByteOrderMark,
} from "@textbook-tracker/domain";
import { client } from "./client";

// A whole state's schools make a file of several megabytes.
const csvTimeoutMs = 120_000;

export async function fetchDashboard(year: string): Promise<Dashboard> {
  return dashboardSchema.parse((await client.get("/api/dashboard", { params: { year } })).data);
}

export async function fetchReport(query: ReportQuery, after?: string): Promise<Report> {
  const params = { ...query, after };
  return reportSchema.parse((await client.get("/api/reports", { params })).data);
}

export async function fetchReportCsv(params: ReportQuery): Promise<string> {
  const { data } = await client.get<string>("/api/reports/csv", {
    params,
    responseType: "text",
    timeout: csvTimeoutMs,
  });
  return withByteOrderMark(data);
}

export async function fetchUnitChoices(params: UnitChoicesQuery): Promise<UnitRef[]> {
  return unitChoicesSchema.parse((await client.get("/api/reports/units", { params })).data);
}
