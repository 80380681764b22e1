import type { ComponentProps } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { type StackParamList, useStackNavigation } from '@/navigation/routes';

interface EmptyListStateProps extends Omit<ComponentProps<typeof EmptyState>, 'children'> {
  createAction: { label: string; onPress: () => void };
  /** Given, the state also offers to import records of this type. */
  recordType?: StackParamList['CsvImport']['recordType'];
}

/** The first-run state of a list, with the ways to fill it. */
export function EmptyListState({ createAction, recordType, ...content }: EmptyListStateProps) {
  const navigation = useStackNavigation();
  return (
    <EmptyState {...content}>
      <Button {...createAction} icon="plus" />
      {recordType && (
        <Button
          label="Import from CSV"
          variant="plain"
          onPress={() => navigation.navigate('CsvImport', { recordType })}
        />
      )}
    </EmptyState>
  );
}
