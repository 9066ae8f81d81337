import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactNode, useState } from 'react';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { DiagnosticsScreen } from './DiagnosticsScreen';

/** Opens Diagnostics in a modal, which also works where a failed launch has left no navigator. */
export function DiagnosticsRow(): ReactNode {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  const closeModal = (): void => setIsOpen(false);
  return (
    <>
      <NavigationRow
        icon={Stethoscope}
        label={t('Diagnostics')}
        detail={t('Check the app on this phone')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FullScreenModal onClose={closeModal}>
          <DiagnosticsScreen onBack={closeModal} />
        </FullScreenModal>
      )}
    </>
  );
}
