import { type ReactNode, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { type AsyncAction, useAsyncAction } from '../../../common/async/useAsyncAction';
import { formatMoneyInput } from '../../../common/forms/numberSchemas';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useLocaleInfo } from '../../../common/locale/localeHooks';
import type { ChangeOrder } from '../../../domain/changeOrder/changeOrder';
import { findPriceWarning, type PriceWarning } from '../../../domain/changeOrder/priceWarning';
import { hasVisibleCharacter } from '../../../domain/text/typedText';
import { useAppSelector } from '../../../store/hooks';
import { selectProfile } from '../../../store/sessionSlice';
import type { ChangeOrderFormInput } from './changeOrderFormInput';
import { convertOutputToTerms } from './changeOrderSchema';
import { PriceWarningDialog } from './PriceWarningDialog';
import { type PricedDescription, splitTrailingPrice } from './trailingPrice';
import type { ChangeOrderFormMethods } from './useChangeOrderForm';

/** Navigates away from the form after a save. */
export type LeaveForm = (changeOrderId: string) => void;

export interface Submission extends Pick<ChangeOrder, 'id' | 'terms' | 'photoIds'> {
  leaveForm: LeaveForm;
}

interface Prompt {
  warning: PriceWarning;
  leaveForm: LeaveForm;
}

interface ChangeOrderSubmit {
  submit: AsyncAction<[leaveForm: LeaveForm]>;
  /** Render this anywhere in the screen. */
  warningDialog: ReactNode;
}

/** Validates the form, asks about a price that is probably a mistake, and then calls `onValid`. */
export function useChangeOrderSubmit(
  form: ChangeOrderFormMethods,
  onValid: (submission: Submission) => Promise<void>,
  onInvalid: (errors: FieldErrors<ChangeOrderFormInput>) => void,
): ChangeOrderSubmit {
  const record = useJobRecord();
  const { locale } = useLocaleInfo();
  const profile = useAppSelector(selectProfile);
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  const submit = useAsyncAction((leaveForm: LeaveForm, options?: { isConfirmed: boolean }) => {
    setPrompt(null);
    return form.handleSubmit(async (output) => {
      const { id, photoIds } = output;
      const terms = convertOutputToTerms(output);
      const warning = options?.isConfirmed
        ? null
        : findPriceWarning({ id, terms }, record, profile);
      if (warning) {
        Keyboard.dismiss();
        setPrompt({ warning, leaveForm });
      } else {
        await onValid({ id, terms, photoIds, leaveForm });
      }
    }, onInvalid)();
  });

  /** Returns an amount that was typed in another field, and may be meant as the flat price. */
  function findFlatPriceOffer(warning: PriceWarning): PricedDescription | null {
    const { description, flatPrice } = form.getValues();
    if (hasVisibleCharacter(flatPrice)) return null;
    if (warning.type === 'rateWithoutHours') return { description, priceMinor: warning.rateMinor };
    return warning.type === 'zeroTotal'
      ? splitTrailingPrice(description, record.job.currency, locale)
      : null;
  }

  function submitWithFlatPrice(
    { description, priceMinor }: PricedDescription,
    { warning, leaveForm }: Prompt,
  ): void {
    form.setValue('description', description);
    form.setValue('flatPrice', formatMoneyInput(priceMinor, record.job.currency, locale));
    if (warning.type === 'rateWithoutHours') form.setValue('hourlyRate', '');
    submit.runAction(leaveForm);
  }

  const warningDialog = prompt && (
    <PriceWarningDialog
      warning={prompt.warning}
      flatPriceOffer={findFlatPriceOffer(prompt.warning)}
      onUseFlatPrice={(offer) => submitWithFlatPrice(offer, prompt)}
      onConfirm={() => submit.runAction(prompt.leaveForm, { isConfirmed: true })}
      onCancel={() => setPrompt(null)}
    />
  );
  return { submit, warningDialog };
}
