import { z } from "zod";
import { instantSchema } from "./model";

export const ACTIVATION_CODE_DAYS = 14;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

/** The server keeps only a hash, so a code is shown this once. */
export const activationCodeSchema = z.object({ code: z.string(), expiresAt: instantSchema });
export type ActivationCode = z.infer<typeof activationCodeSchema>;

export const activationCodesQuerySchema = z.object({
  replaceUnused: z
    .stringbool()
    .default(false)
    .describe("Also replace the live codes of users with no password, as when a file was lost."),
});

export const activationCodesSchema = z.object({
  codes: z.array(
    activationCodeSchema.extend({ subject: z.string(), name: z.string(), unitCode: z.string() }),
  ),
});
export type ActivationCodes = z.infer<typeof activationCodesSchema>;
