import {
  type ActivationCode,
  type ActivationCodes,
  activationCodeSchema,
  activationCodesSchema,
  type Fault,
  type ListedKind,
  type RecordChange,
  type RecordPage,
  recordPageSchema,
  type RecordQuery,
  refusedRecordSchema,
} from "@textbook-tracker/domain";
import { isAxiosError } from "axios";
import { client } from "./client";

export async function fetchRecords(
  kind: ListedKind,
  params: Partial<RecordQuery>,
): Promise<RecordPage> {
  return recordPageSchema.parse((await client.get(`/api/admin/records/${kind}`, { params })).data);
}

export async function saveRecord(
  kind: ListedKind,
  isNew: boolean,
  data: RecordChange,
): Promise<void> {
  await client.request({ method: isNew ? "POST" : "PUT", url: `/api/admin/records/${kind}`, data });
}

/** What the server found wrong with a record's fields, if that is why saving failed. */
export const faultsOf = (error: unknown): Fault[] =>
  (isAxiosError(error) && refusedRecordSchema.safeParse(error.response?.data).data?.faults) || [];

export async function issueActivationCode(userId: string): Promise<ActivationCode> {
  return activationCodeSchema.parse(
    (await client.post(`/api/admin/users/${userId}/activation-code`, {})).data,
  );
}

export async function issueActivationCodes(replaceUnused: boolean): Promise<ActivationCodes> {
  // A state's 56,000 codes can outlast the usual time-out, and they are shown only once.
  const answer = await client.post(
    "/api/admin/activation-codes",
    {},
    { params: { replaceUnused }, timeout: 0 },
  );
  return activationCodesSchema.parse(answer.data);
}
