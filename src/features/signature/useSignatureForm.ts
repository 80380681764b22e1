import { z } from 'zod/v3';

import { MAX_SHORT_TEXT_LENGTH } from '@/domain/limits';
import { useSchemaForm } from '@/hooks/useSchemaForm';

import { isSignature } from './signaturePath';
import type { SigningLabels } from './signingLabels';

/** The signer's name and drawing, with errors in the document's language. */
export function useSignatureForm(labels: SigningLabels, signerName: string) {
  const schema = z.object({
    signerName: z.string().trim().min(1, labels.nameMissing).max(MAX_SHORT_TEXT_LENGTH, labels.nameTooLong),
    pathData: z.string().refine(isSignature, labels.signatureMissing),
  });
  return useSchemaForm(schema, { signerName, pathData: '' });
}

export type SignatureForm = ReturnType<typeof useSignatureForm>;
