import {
  type AuditPage,
  auditPageSchema,
  type AuditQuery,
  type ListedRecord,
  recordPageSchema,
} from "@textbook-tracker/domain";
import { client } from "./client";

export async function fetchAuditPage(params: AuditQuery): Promise<AuditPage> {
  return auditPageSchema.parse((await client.get("/api/audit", { params })).data);
}

export async function findUsers(search: string): Promise<ListedRecord[]> {
  const { data } = await client.get("/api/admin/records/users", { params: { search } });
  return recordPageSchema.parse(data).records;
}
