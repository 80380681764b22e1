import { z } from 'zod/v3';

import { calendarDateSchema, nameSchema } from './valueSchemas';

/** The coordinate space of `pathData`. */
export const SIGNATURE_VIEW_BOX = { width: 600, height: 240 };

export const MAX_SIGNATURE_PATH_LENGTH = 50_000;

export const signatureSchema = z.object({
  signerName: nameSchema,
  signedOn: calendarDateSchema,
  /** SVG path data with only move and line commands and integer coordinates: "M10 20L30 40". */
  pathData: z
    .string()
    .max(MAX_SIGNATURE_PATH_LENGTH)
    .regex(/^M[ML\d ]+$/, 'Expected SVG move and line commands.'),
});
export type Signature = z.infer<typeof signatureSchema>;
