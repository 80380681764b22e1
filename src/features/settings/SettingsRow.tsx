import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { type StackParamList, useStackNavigation } from '@/navigation/routes';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  summary: string;
  routeName: Extract<keyof StackParamList, `${string}Settings` | 'Backup' | 'About'>;
}

export function SettingsRow({ icon, title, summary, routeName }: SettingsRowProps) {
  const navigation = useStackNavigation();
  return (
    <ListRow
      title={title}
      subtitle={summary}
      leading={<IconTile icon={icon} />}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
