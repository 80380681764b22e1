import { useState } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';

import { LibraryPickerSheet } from '../library/LibraryPickerSheet';

interface AddItemButtonsProps {
  onAddCustomItem: () => void;
}

export function AddItemButtons({ onAddCustomItem }: AddItemButtonsProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ButtonRow>
        <Button
          label="Add from library"
          icon="layers"
          variant="tinted"
          isCompact
          onPress={() => setIsPickerOpen(true)}
        />
        <Button label="Custom item" icon="plus" variant="tinted" isCompact onPress={onAddCustomItem} />
      </ButtonRow>
      {isPickerOpen && (
        <LibraryPickerSheet onAddCustomItem={onAddCustomItem} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
