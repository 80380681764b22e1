import { z } from 'zod/v3';

import { companySchema } from '@/domain/company';

/** Design tools copy a hex colour with or without its `#`, in either case. */
export const brandColorField = z
  .string()
  .transform((text) => `#${text.trim().replace(/^#/, '').toUpperCase()}`)
  .pipe(companySchema.shape.brandColor);

export const pdfStyleSchema = companySchema
  .pick({ defaultTemplate: true, defaultHeading: true, defaultPaperSize: true, defaultDocumentLocale: true })
  .extend({ brandColor: brandColorField });
