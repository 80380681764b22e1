import type { Control } from 'react-hook-form';

import { FormTextField } from '@/components/forms/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';

import { DetailsRow } from './DetailsRow';
import { ClientRow } from '../client/ClientRow';
import { RecentClientChips } from '../client/RecentClientChips';

interface QuoteHeaderProps {
  isNew: boolean;
  titleControl: Control<{ title: string }>;
}

/** A new quote asks for client and title. A saved one shows them compactly, which leaves room for its lines. */
export function QuoteHeader({ isNew, titleControl }: QuoteHeaderProps) {
  if (!isNew) {
    return (
      <>
        <ListGroup>
          <ClientRow />
          <DetailsRow includesTitle />
        </ListGroup>
        <RecentClientChips />
      </>
    );
  }
  return (
    <>
      <Section title="Client">
        <ListGroup>
          <ClientRow />
        </ListGroup>
        <RecentClientChips />
      </Section>
      <Section title="Details">
        <FormTextField
          control={titleControl}
          name="title"
          label="Title"
          placeholder="What is the job?"
          isLast
        />
        <ListGroup>
          <DetailsRow includesTitle={false} />
        </ListGroup>
      </Section>
    </>
  );
}
