import { auditPageSchema, auditQuerySchema, problemSchema } from "@textbook-tracker/domain";
import { HttpError } from "../failures";
import type { Routes } from "../http/types";
import { loadAuditPage } from "./page";

export const auditRoutes: Routes = async (routes, { database }) => {
  routes.get(
    "/api/audit",
    {
      schema: {
        summary: "A page of the audit trail, for state admins",
        querystring: auditQuerySchema,
        response: { 200: auditPageSchema, "4xx": problemSchema },
      },
    },
    ({ user, query }) => {
      if (user.role !== "state_admin")
        throw new HttpError(403, "Only a state admin can read the audit log.");
      return database.asUser(user, (tx) => loadAuditPage(tx, query));
    },
  );
};
