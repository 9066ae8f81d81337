import { compact, xor } from 'es-toolkit';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import type { CertificateContent } from '../../../domain/certificate/certificate';
import { listCertifiableReadings } from '../../../domain/certificate/certificateContent';
import { listCompletePairs } from '../../../domain/certificate/certificatePhotos';
import type { Translator } from '../../../domain/text/translation';
import { Button } from '../../../ui/Button';
import { CollapsibleSection } from '../../../ui/CollapsibleSection';
import { useTranslator } from '../../../ui/LocaleContext';
import { NavigationRow } from '../../../ui/NavigationRow';
import { SelectionRow } from '../../../ui/SelectionRow';
import { Text } from '../../../ui/Text';
import { CertificateTextField } from './CertificateTextField';
import { PairPickerModal } from './PairPickerModal';
import type { CertificateForm } from './useCertificateForm';

/** More would push the PDF over the size limit for e-mail. */
const MAX_FURTHER_PAIR_COUNT = 12;

function FurtherPairsField({ form, choices, content }: CertificateForm): ReactNode {
  const t = useTranslator();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pairs = listCompletePairs(useJobRecord()).filter(
    ({ id }) => id !== content.beforePhoto?.stamp.pairId,
  );
  if (pairs.length === 0) return null;
  const selectedPairIds = pairs
    .map(({ id }) => id)
    .filter((id) => choices.furtherPairIds.includes(id));
  const countText = t('{count} added, of at most {maxCount}', {
    count: selectedPairIds.length,
    maxCount: Math.min(pairs.length, MAX_FURTHER_PAIR_COUNT),
  });

  function togglePair(pairId: string): void {
    const pairIds = xor(selectedPairIds, [pairId]);
    if (pairIds.length <= MAX_FURTHER_PAIR_COUNT) form.setValue('furtherPairIds', pairIds);
  }

  return (
    <>
      <NavigationRow
        icon={Images}
        label={t('More pairs')}
        detail={countText}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PairPickerModal
          title={t('More pairs')}
          role="checkbox"
          pairs={pairs}
          selectedPairIds={selectedPairIds}
          footer={
            <>
              <Text color="textSecondary">{countText}</Text>
              <Button variant="primary" label={t('Done')} onPress={() => setIsPickerOpen(false)} />
            </>
          }
          onPressPair={togglePair}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function ReadingsLogField({ form, choices }: CertificateForm): ReactNode {
  const t = useTranslator();
  const count = listCertifiableReadings(useJobRecord()).length;
  if (count === 0) return null;

  return (
    <SelectionRow
      role="checkbox"
      label={t('Readings log')}
      detail={t('{count, plural, one {# reading} other {# readings}}', { count })}
      isSelected={choices.hasReadingsLog}
      onPress={() => form.setValue('hasReadingsLog', !choices.hasReadingsLog)}
    />
  );
}

function formatOptionsSummary(
  { furtherPairs, readings, terms }: CertificateContent,
  t: Translator,
): string {
  const names = compact([
    furtherPairs && t('More pairs'),
    readings && t('Readings log'),

    terms && t('Terms'),
  ]);
  return names.length > 0
    ? t('Included: {names}', { names: names.join(', ') })
    : t('More pairs, readings and terms');
}

/** What a first certificate does not need. It opens by itself for an error in one of its fields. */
export function MoreOptions(certificateForm: CertificateForm): ReactNode {
  const t = useTranslator();
  const { form, content } = certificateForm;
  const { errors } = useFormState({ control: form.control });
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isExpanded && errors.terms) setIsExpanded(true);

  return (
    <CollapsibleSection
      title={t('More options')}
      summary={formatOptionsSummary(content, t)}
      isExpanded={isExpanded}
      onToggle={setIsExpanded}
    >
      <FurtherPairsField {...certificateForm} />
      <ReadingsLogField {...certificateForm} />
      <CertificateTextField name="terms" {...certificateForm} />
    </CollapsibleSection>
  );
}
