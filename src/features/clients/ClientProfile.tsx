import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Notice } from '@/components/Notice';
import { type Client, getClientName } from '@/domain/client';
import { MAX_TITLE_FONT_SCALE } from '@/theme/fontScale';
import { sizes, spacing } from '@/theme/tokens';

import { ClientContactCard } from './ClientContactCard';
import { FavoriteButton } from './FavoriteButton';

interface ClientProfileProps {
  client: Client;
}

export function ClientProfile({ client }: ClientProfileProps) {
  const name = getClientName(client);
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={name} isLarge />
        <View style={styles.nameRow}>
          <View style={styles.name}>
            <AppText
              role="heading"
              variant="metric"
              align="center"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {name}
            </AppText>
          </View>
          <FavoriteButton client={client} />
        </View>
        {client.company && client.contactName ? (
          <AppText color="secondaryText" align="center" numberOfLines={2} style={styles.contactName}>
            {client.contactName}
          </AppText>
        ) : null}
      </View>
      {client.archived && <Notice message="This client is archived. Restore them to start a new quote." />}
      <ClientContactCard client={client} />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  // The padding balances the star, so that the name is centred under the avatar.
  nameRow: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    paddingLeft: sizes.touchTarget,
  },
  name: { flexShrink: 1 },
  contactName: { maxWidth: '100%' },
});
