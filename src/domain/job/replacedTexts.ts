import { compact } from 'es-toolkit';
import type { ChangeOrder } from '../changeOrder/changeOrder';
import { formatDecimalAmount } from '../money/money';
import type { Photo } from '../photo/photo';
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

function listPhotoTexts({ id, caption, markup }: Photo): TypedText[] {
  return [
    { id, label: defineMessage('Caption'), text: caption },
    {
      id: `${id}.markup`,
      label: defineMessage('Markup'),
      text: compact(markup.map(({ text }) => text)).join(' · '),
    },
  ];
}

function listDecisionTexts({ id, approvalNote, cancellation }: ChangeOrder): TypedText[] {
  return [
    {
      id: `${id}.approvalNote`,
      label: defineMessage('Approval noted'),
      text: approvalNote ? `${approvalNote.approverName} · ${approvalNote.approvedOn}` : '',
    },
    { id: `${id}.cancellation`, label: defineMessage('Reason'), text: cancellation?.reason ?? '' },
  ];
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
    ...photos.flatMap(listPhotoTexts),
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
    ...changeOrders.flatMap(listDecisionTexts),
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
