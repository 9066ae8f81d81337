import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Business } from '../../domain/profile/profile';
import type { Translator } from '../../domain/text/translation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/sessionSlice';
import { updateSettings } from '../../store/settingsThunks';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stacks';
import { useAsyncAction } from '../async/useAsyncAction';

function formatMissingDetails(
  { phone, email, licenseNumber }: Business,
  t: Translator,
): string | null {
  if (phone || email) return licenseNumber ? null : t('Your documents have no license number.');
  return licenseNumber
    ? t('Your documents have no phone or e-mail.')
    : t('Your documents have no phone, e-mail or license number.');
}

/** Shown on the way to a document until it is answered once. It never blocks the next step. */
export function MissingDetailsOffer(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { profile, isDetailsOfferAnswered } = useAppSelector(selectSettings);
  const answering = useAsyncAction(async (isAccepted: boolean) => {
    await dispatch(updateSettings({ isDetailsOfferAnswered: true }));
    if (isAccepted) router.navigate('/settings/business');
  });
  const title = formatMissingDetails(profile, t);
  if (isDetailsOfferAnswered || title === null) return null;
  return (
    <Notice
      tone={answering.errorMessage ? 'danger' : 'info'}
      title={title}
      message={answering.errorMessage ?? t('Add your details and logo before anyone signs.')}
    >
      <Row canWrap>
        <Button label={t('Add details')} onPress={() => answering.runAction(true)} canGrow />
        <Button label={t('No thanks')} onPress={() => answering.runAction(false)} canGrow />
      </Row>
    </Notice>
  );
}
