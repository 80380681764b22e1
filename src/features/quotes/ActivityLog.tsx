import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { type ActivityEntry, type ActivityKind, describeActivity } from '@/domain/activity';
import { useFormatters } from '@/hooks/useFormatters';

interface ActivityLogProps {
  entries: ActivityEntry[];
}

const KIND_ICONS: Record<ActivityKind, IconName> = {
  created: 'plus',
  edited: 'edit-2',
  priceAdjusted: 'percent',
  exported: 'file-text',
  shared: 'share',
  printed: 'printer',
  statusChanged: 'check-circle',
  duplicatedFrom: 'copy',
};

/** By the `detail` of a `statusChanged` entry. An acceptance keeps the icon of its kind. */
const STATUS_ICONS = new Map<string, IconName>([
  ['Draft', 'rotate-ccw'],
  ['Sent', 'send'],
  ['Declined', 'x-circle'],
  ['Expired', 'clock'],
]);

function getIcon({ kind, detail }: ActivityEntry): IconName {
  return (kind === 'statusChanged' && STATUS_ICONS.get(detail)) || KIND_ICONS[kind];
}

export function ActivityLog({ entries }: ActivityLogProps) {
  const { formatTimestamp } = useFormatters();
  return (
    <Section title="Activity">
      <View testID="activity-log">
        <ListGroup>
          {entries.map((entry) => (
            <ListRow
              key={entry.id}
              leading={<Icon name={getIcon(entry)} size={18} />}
              title={describeActivity(entry)}
              value={formatTimestamp(entry.at)}
            />
          ))}
        </ListGroup>
      </View>
    </Section>
  );
}
