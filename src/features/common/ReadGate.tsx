import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ReadFallback } from '@/components/ReadFallback';
import type { Read } from '@/hooks/useRead';

interface ReadGateProps<Data> {
  read: Read<Data | null>;
  title: string;
  onBack?: () => void;
  /** For a form: a reload that fails or finds no record keeps the last data, and so the unsaved input. */
  retainsData?: boolean;
  children: (data: Data) => ReactElement;
}

/** Renders a screen once its data has loaded, and a loading, failed or deleted screen until then. */
export function ReadGate<Data>({ read, title, onBack, retainsData, children }: ReadGateProps<Data>) {
  const [retainedData, setRetainedData] = useState<Data>();
  const data = read.data ?? retainedData;
  if (retainsData && data !== retainedData) {
    setRetainedData(data);
  }

  if (data !== undefined) {
    return children(data);
  }
  return (
    <Screen title={title} onBack={onBack}>
      <ScreenScrollView>
        {read.data === null ? (
          <EmptyState icon="trash-2" title="No longer here" message="This was deleted." />
        ) : (
          <ReadFallback read={read} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
