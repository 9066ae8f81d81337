import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import type { CertificateContent } from '../../../domain/certificate/certificate';
import { type DateConflict, findDateConflict } from '../../../domain/certificate/certificateDates';
import { defineMessage, type Message } from '../../../domain/text/translation';
import { formatDate, formatLocalTime, type IsoDate } from '../../../domain/time';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Text } from '../../../ui/Text';

const CONFLICT_MESSAGES: Record<DateConflict['cause'], Message> = {
  clock: defineMessage(
    "This phone says it is {now}, but the job has a later entry, dated {eventDate}. Signatures are sealed with the phone's time.",
  ),
  photo: defineMessage(
    'The completion date is {completedOn}, but a photo was taken on {eventDate}.',
  ),
  changeOrder: defineMessage(
    'The completion date is {completedOn}, but a change order was signed on {eventDate}.',
  ),
};

interface DateQuestion extends DateConflict {
  completedOn: IsoDate;
}

interface DateDialogProps {
  question: DateQuestion;
  onConfirm: () => void;
  onChangeDate: (completedOn: IsoDate) => void;
  onClose: () => void;
}

function DateDialog({ question, onConfirm, onChangeDate, onClose }: DateDialogProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { timeUtc, utcOffsetMinutes } = useServices().clock.getCurrentTime();
  const isClockBehind = question.cause === 'clock';
  const values = {
    now: formatLocalTime(timeUtc, utcOffsetMinutes, locale),
    completedOn: formatDate(question.completedOn, locale),
    eventDate: formatDate(question.eventDate, locale),
  };

  function changeDate(): void {
    onChangeDate(question.eventDate);
    onClose();
  }

  return (
    <Dialog
      title={isClockBehind ? t("Is this phone's clock right?") : t('Is the completion date right?')}
      onClose={onClose}
    >
      <Text>{t(CONFLICT_MESSAGES[question.cause], values)}</Text>
      {!isClockBehind && (
        <Button variant="primary" label={t('Change to {eventDate}', values)} onPress={changeDate} />
      )}
      <Button
        label={isClockBehind ? t('The clock is right') : t('Keep {completedOn}', values)}
        onPress={onConfirm}
      />
      <Button variant="tertiary" label={t('Cancel')} onPress={onClose} />
    </Dialog>
  );
}

interface DateCheck {
  /** Runs `proceed` at once, or after the user has confirmed an implausible date. */
  checkDates: (proceed: () => void) => void;
  dateDialog: ReactNode;
}

/** Asks about each date conflict of `content` once. */
export function useDateCheck(
  content: CertificateContent,
  onChangeDate: (completedOn: IsoDate) => void,
): DateCheck {
  const record = useJobRecord();
  const { clock } = useServices();
  const [confirmedQuestion, setConfirmedQuestion] = useState<DateQuestion | null>(null);
  const [prompt, setPrompt] = useState<Pick<DateDialogProps, 'question' | 'onConfirm'> | null>(
    null,
  );

  function checkDates(proceed: () => void): void {
    const conflict = findDateConflict(record, content, clock.getCurrentTime());
    const question = conflict && { ...conflict, completedOn: content.completedOn };
    if (!question || isEqual(question, confirmedQuestion)) {
      proceed();
      return;
    }

    function confirmQuestion(): void {
      setConfirmedQuestion(question);
      setPrompt(null);
      proceed();
    }
    setPrompt({ question, onConfirm: confirmQuestion });
  }

  const dateDialog = prompt && (
    <DateDialog {...prompt} onChangeDate={onChangeDate} onClose={() => setPrompt(null)} />
  );
  return { checkDates, dateDialog };
}
