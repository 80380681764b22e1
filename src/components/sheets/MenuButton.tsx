import { useState } from 'react';

import { IconButton } from '../IconButton';
import { type MenuItem, MenuSheet } from './MenuSheet';

interface MenuButtonProps {
  /** The button's accessibility label. */
  label: string;
  title: string;
  items: MenuItem[];
}

export function MenuButton({ label, title, items }: MenuButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="more-horizontal" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
