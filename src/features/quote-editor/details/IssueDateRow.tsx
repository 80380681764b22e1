import { useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useFormatters } from '@/hooks/useFormatters';

import { changeContent } from '../state/edits';
import { useAppDispatch, useContentFields } from '../state/hooks';

export function IssueDateRow() {
  const dispatch = useAppDispatch();
  const { DatePicker } = useDeviceServices();
  const { formatDate } = useFormatters();
  const { issueDate } = useContentFields('issueDate');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(calendarDate: string) {
    dispatch(changeContent({ issueDate: calendarDate }));
    setIsPickerOpen(false);
  }

  return (
    <>
      <ListRow
        title="Issue date"
        value={formatDate(issueDate)}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <DatePicker
          value={issueDate}
          accessibilityLabel="Issue date"
          onChange={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
