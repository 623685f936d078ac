import { storage } from "./storage";

// Half-filled forms, kept for each user of the phone.

const keyOf = (userId: string, form: string): string => `drafts/1/${userId}/${form}`;

export const readDraft = async <Draft>(userId: string, form: string): Promise<Draft | null> =>
  JSON.parse((await storage.get(keyOf(userId, form))) ?? "null") as Draft | null;

export const writeDraft = (userId: string, form: string, draft: unknown): Promise<void> =>
  storage.set([[keyOf(userId, form), JSON.stringify(draft)]]);

export const clearDraft = (userId: string, form: string): Promise<void> =>
  storage.remove([keyOf(userId, form)]);
