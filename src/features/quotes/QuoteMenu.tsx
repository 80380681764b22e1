import { MenuButton } from '@/components/sheets/MenuButton';
import type { MenuItem } from '@/components/sheets/MenuSheet';
import type { Quote } from '@/domain/quote';
import { useStackNavigation } from '@/navigation/routes';

interface QuoteMenuProps {
  quote: Quote;
  onDelete: () => void;
}

export function QuoteMenu({ quote: { number, clientId }, onDelete }: QuoteMenuProps) {
  const navigation = useStackNavigation();
  const clientItems: MenuItem[] = clientId
    ? [{ label: 'View client', icon: 'user', onPress: () => navigation.push('ClientDetail', { clientId }) }]
    : [];

  return (
    <MenuButton
      label="Quote menu"
      title={number}
      items={[...clientItems, { label: 'Delete', icon: 'trash-2', isDestructive: true, onPress: onDelete }]}
    />
  );
}
