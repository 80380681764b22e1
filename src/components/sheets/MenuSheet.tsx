import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  function selectItem(item: MenuItem) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} layout="rows" onClose={onClose}>
      {items.map((item) => (
        <ListRow
          key={item.label}
          title={item.label}
          titleColor={item.isDestructive ? 'danger' : 'text'}
          leading={<Icon name={item.icon} color={item.isDestructive ? 'danger' : 'accent'} />}
          trailing={null}
          onPress={() => selectItem(item)}
        />
      ))}
    </Sheet>
  );
}
