import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { RowPressable } from '@/components/RowPressable';
import { RowText } from '@/components/RowText';
import type { ClientListItem } from '@/database/clientRepository';
import { getClientName } from '@/domain/client';
import { formatCount, joinNonEmpty } from '@/domain/formatting';
import { useHasRoomForDecoration } from '@/theme/fontScale';
import { sizes, spacing } from '@/theme/tokens';

import { FavoriteButton } from './FavoriteButton';

interface ClientRowProps {
  client: ClientListItem;
  isHighlighted: boolean;
  onPress: (clientId: string) => void;
}

function describeClient({ company, contactName, email, phone, openQuoteCount }: ClientListItem): string {
  const summary = joinNonEmpty([
    company && contactName,
    openQuoteCount > 0 && formatCount(openQuoteCount, 'open quote'),
  ]);
  return summary || email || phone;
}

export const ClientRow = memo(function ClientRow({ client, isHighlighted, onPress }: ClientRowProps) {
  const showsAvatar = useHasRoomForDecoration();
  const name = getClientName(client);
  const description = describeClient(client);
  return (
    <View>
      <RowPressable
        aria-label={joinNonEmpty([name, description], ', ')}
        isHighlighted={isHighlighted}
        onPress={() => onPress(client.id)}
        style={styles.row}
      >
        {showsAvatar && <Avatar name={name} />}
        <RowText title={name} subtitle={description} />
      </RowPressable>
      <View style={styles.favorite}>
        <FavoriteButton client={client} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingRight: sizes.touchTarget + spacing.sm },
  // A sibling above the row, because a screen reader cannot reach a control inside another.
  favorite: { position: 'absolute', top: 0, bottom: 0, right: spacing.xs, justifyContent: 'center' },
});
