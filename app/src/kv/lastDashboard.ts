import { dashboardSchema, type User } from "@textbook-tracker/domain";
import { z } from "zod";
import { storage } from "./storage";

const seenSchema = z.object({ dashboard: dashboardSchema, at: z.number() });
export type SeenDashboard = z.infer<typeof seenSchema>;

// By user and unit, so that neither a colleague nor a user who has moved sees these figures.
const keyOf = (user: User, yearId: string): string =>
  `dashboard:${user.id}:${user.unit.id}:${yearId}`;

export async function readLastDashboard(user: User, yearId: string): Promise<SeenDashboard | null> {
  const stored = await storage.get(keyOf(user, yearId));
  return seenSchema.safeParse(JSON.parse(stored ?? "null")).data ?? null;
}

export const saveLastDashboard = (user: User, yearId: string, seen: SeenDashboard): Promise<void> =>
  storage.set([[keyOf(user, yearId), JSON.stringify(seen)]]);
