import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

export interface ReadStatus {
  hasFailed: boolean;
  retry: () => void;
}

interface ReadFallbackProps {
  read: ReadStatus;
}

/** Stands in for data that is still loading or could not be read. */
export function ReadFallback({ read }: ReadFallbackProps) {
  if (!read.hasFailed) {
    return <LoadingState />;
  }
  return (
    <EmptyState icon="alert-triangle" title="Couldn’t load this" message="Your data is unchanged.">
      <Button label="Try again" icon="refresh-cw" onPress={read.retry} />
    </EmptyState>
  );
}
