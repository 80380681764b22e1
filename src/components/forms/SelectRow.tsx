import { useState } from 'react';

import { ListRow } from '../ListRow';
import type { Option } from '../Option';
import { OptionSheet } from '../sheets/OptionSheet';

interface SelectRowProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A ListGroup row that shows the chosen option, and opens a sheet with the others. */
export function SelectRow<Value>({ label, options, value, onChange }: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ListRow title={label} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
