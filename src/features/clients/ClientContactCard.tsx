import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { Client } from '@/domain/client';
import { showErrorToast } from '@/hooks/toasts';
import { useDeviceServices } from '@/hooks/useDeviceServices';
import { useStackNavigation } from '@/navigation/routes';

import { createEmailUrl, createPhoneUrl } from './contactUrls';
import { DetailRow } from './DetailRow';

interface ClientContactCardProps {
  client: Client;
}

export function ClientContactCard({
  client: { id: clientId, phone, email, address, taxId, notes },
}: ClientContactCardProps) {
  const navigation = useStackNavigation();
  const { links } = useDeviceServices();
  const phoneUrl = createPhoneUrl(phone);

  function openUrl(url: string, failureMessage: string) {
    links.openUrl(url).catch(() => showErrorToast(failureMessage));
  }

  return (
    <ListGroup>
      {!phone && !email && (
        <ListRow
          title="Add phone or email"
          titleColor="accent"
          leading={<Icon name="plus" />}
          trailing={null}
          onPress={() => navigation.navigate('ClientEditor', { clientId })}
        />
      )}
      {phoneUrl && (
        <ListRow
          title={phone}
          titleColor="accent"
          accessibilityLabel={`Call ${phone}`}
          leading={<Icon name="phone" />}
          trailing={null}
          onPress={() => openUrl(phoneUrl, 'No app on this device can make a call.')}
        />
      )}
      {phone && !phoneUrl && <DetailRow icon="phone" label="Phone" text={phone} />}
      {email && (
        <ListRow
          title={email}
          titleColor="accent"
          accessibilityLabel={`Email ${email}`}
          leading={<Icon name="mail" />}
          trailing={null}
          onPress={() => openUrl(createEmailUrl(email), 'No email app is set up on this device.')}
        />
      )}
      {address && <DetailRow icon="map-pin" label="Address" text={address} />}
      {taxId && <DetailRow icon="hash" label="Tax ID" text={taxId} />}
      {notes && <DetailRow icon="lock" label="Private notes" text={notes} />}
    </ListGroup>
  );
}
