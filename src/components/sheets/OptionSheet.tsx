import type { Option } from '../Option';
import { SelectableRow } from '../SelectableRow';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({ title, options, value, onChange, onClose }: OptionSheetProps<Value>) {
  function selectValue(nextValue: Value) {
    onClose();
    onChange(nextValue);
  }

  return (
    <Sheet title={title} layout="rows" onClose={onClose}>
      {options.map((option) => (
        <SelectableRow
          key={String(option.value)}
          role="radio"
          title={option.label}
          subtitle={option.description}
          isChecked={option.value === value}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </Sheet>
  );
}
