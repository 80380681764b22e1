import { z } from 'zod/v3';

import {
  emailSchema,
  idSchema,
  longTextSchema,
  mediumTextSchema,
  shortTextSchema,
  timestampSchema,
} from './valueSchemas';

/** The client's fields that a document prints. */
export const clientDetailsSchema = z.object({
  company: shortTextSchema,
  contactName: shortTextSchema,
  email: emailSchema,
  phone: shortTextSchema,
  address: mediumTextSchema,
  taxId: shortTextSchema,
});
export type ClientDetails = z.infer<typeof clientDetailsSchema>;

type ClientNames = Pick<ClientDetails, 'company' | 'contactName'>;

export function getClientName(client: ClientNames): string {
  return client.company || client.contactName;
}

const hasClientName = (client: ClientNames) => getClientName(client) !== '';
const MISSING_NAME_ISSUE = { path: ['company'], message: 'Enter a company or a contact name.' };

const clientFieldsSchema = clientDetailsSchema.extend({ notes: longTextSchema });

export const clientInputSchema = clientFieldsSchema.refine(hasClientName, MISSING_NAME_ISSUE);
export type ClientInput = z.infer<typeof clientInputSchema>;

export const clientSchema = clientFieldsSchema
  .extend({
    id: idSchema,
    favorite: z.boolean(),
    archived: z.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(hasClientName, MISSING_NAME_ISSUE);
export type Client = z.infer<typeof clientSchema>;

export const EMPTY_CLIENT_INPUT: ClientInput = {
  company: '',
  contactName: '',
  email: '',
  phone: '',
  address: '',
  taxId: '',
  notes: '',
};
