import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import type { Job } from '../../domain/job/job';
import { removePhoneExtension, splitEmailAddresses } from '../../domain/text/contactText';
import { useServices } from '../../services/ServicesContext';
import { useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { ErrorNotice } from '../../ui/Notice';
import { Column } from '../../ui/Stacks';

function createEmailUrl(clientEmail: string): string {
  const addresses = splitEmailAddresses(clientEmail).map((address) =>
    encodeURIComponent(address).replace('%40', '@'),
  );
  return `mailto:${addresses.join(',')}`;
}

/** The job's phone number, e-mail address and site address, each of which opens its app. */
export function ClientContactRows({
  job: { clientPhone, clientEmail, address },
}: {
  job: Job;
}): ReactNode {
  const t = useTranslator();
  const { links } = useServices();
  const open = useAsyncAction(
    (openLink: () => Promise<void>) => openLink(),
    t('No app on this phone opened it.'),
  );
  const openUrl = (url: string): void => open.runAction(() => links.openUrl(url));
  const dialledNumber = removePhoneExtension(clientPhone).replace(/\(0\)|[^+\d]/g, '');
  if (!clientPhone && !clientEmail && !address) return null;

  return (
    <Column>
      {!!clientPhone && (
        <>
          <NavigationRow
            icon={Phone}
            label={t('Call')}
            detail={clientPhone}
            onPress={() => openUrl(`tel:${dialledNumber}`)}
          />
          <NavigationRow
            icon={MessageSquare}
            label={t('Send a text')}
            onPress={() => openUrl(`sms:${dialledNumber}`)}
          />
        </>
      )}
      {!!clientEmail && (
        <NavigationRow
          icon={Mail}
          label={t('Send an e-mail')}
          detail={clientEmail}
          onPress={() => openUrl(createEmailUrl(clientEmail))}
        />
      )}
      {!!address && (
        <NavigationRow
          icon={MapPin}
          label={t('Open the map')}
          detail={address}
          onPress={() => open.runAction(() => links.openMap(address))}
        />
      )}
      <ErrorNotice message={open.errorMessage} />
    </Column>
  );
}
