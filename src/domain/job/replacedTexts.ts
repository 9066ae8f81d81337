import { compact } from 'es-toolkit';
import { formatDecimalAmount } from '../money/money';
import { defineMessage, type Message } from '../text/translation';
import { JOB_TEXT_FIELD_LABELS, JOB_TEXT_FIELDS } from './job';
import type { JobRecord } from './jobRecord';
import { indexById } from './recordEntries';

/** Typed text that a merge replaced with the other copy's. */
export interface ReplacedText {
  label: Message;
  replacedText: string;
  /** Empty when the other copy had cleared the text. */
  currentText: string;
}

interface TypedText {
  /** The same in every copy of the record. */
  id: string;
  label: Message;
  text: string;
}

function listTypedTexts({ job, photos, changeOrders, payments }: JobRecord): TypedText[] {
  const formatAmount = (amountMinor: number | null): string =>
    amountMinor === null ? '' : `${formatDecimalAmount(amountMinor, job.currency)} ${job.currency}`;
  return [
    ...JOB_TEXT_FIELDS.map((field) => ({
      id: field,
      label: JOB_TEXT_FIELD_LABELS[field],
      text: job[field],
    })),
    {
      id: 'price',
      label: defineMessage('Original price'),
      text: formatAmount(job.originalPriceMinor),
    },
    ...photos.map(({ id, caption }) => ({ id, label: defineMessage('Caption'), text: caption })),
    ...changeOrders.map(({ id, terms, totalMinor }) => ({
      id,
      label: defineMessage('Change order'),
      text: compact([
        terms.description,
        ...terms.materials.map(({ name }) => name),
        terms.paymentChange,
        formatAmount(totalMinor),
      ]).join(' · '),
    })),
    ...payments.map(({ id, paidOn, amountMinor, note }) => ({
      id,
      label: defineMessage('Payment'),
      text: compact([paidOn, formatAmount(amountMinor), note]).join(' · '),
    })),
  ];
}

/** Lists the text of `record` that has another value in `mergedRecord`. */
export function listReplacedTexts(record: JobRecord, mergedRecord: JobRecord): ReplacedText[] {
  const mergedTextsById = indexById(listTypedTexts(mergedRecord));
  return listTypedTexts(record).flatMap(({ id, label, text }) => {
    const currentText = mergedTextsById.get(id)?.text ?? '';
    return text === '' || text === currentText ? [] : { label, replacedText: text, currentText };
  });
}
