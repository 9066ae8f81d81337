import { compact, differenceWith, isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { checkClock } from '../../../common/clock/checkClock';
import { ClockDialog } from '../../../common/clock/ClockDialog';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import type { CertificateContent } from '../../../domain/certificate/certificate';
import { type DateConflict, findDateConflict } from '../../../domain/certificate/certificateDates';
import type { ClockConflict } from '../../../domain/signature/clockConflict';
import { defineMessage, type Message } from '../../../domain/text/translation';
import { formatDate, type IsoDate } from '../../../domain/time';
import { useServices } from '../../../services/ServicesContext';
import { getToday } from '../../../services/systemClock';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Text } from '../../../ui/Text';

const CONFLICT_MESSAGES: Record<DateConflict['cause'], Message<'completedOn' | 'eventDate'>> = {
  today: defineMessage(
    'The completion date is {completedOn}, but this phone says it is {eventDate}.',
  ),
  photo: defineMessage(
    'The completion date is {completedOn}, but a photo was taken on {eventDate}.',
  ),
  changeOrder: defineMessage(
    'The completion date is {completedOn}, but a change order was signed on {eventDate}.',
  ),
};

interface CompletionQuestion extends DateConflict {
  completedOn: IsoDate;
}

type DateQuestion = ClockConflict | CompletionQuestion;

interface CompletionDialogProps {
  question: CompletionQuestion;
  onConfirm: () => void;
  onChangeDate: (completedOn: IsoDate) => void;
  onClose: () => void;
}

function CompletionDialog({
  question,
  onConfirm,
  onChangeDate,
  onClose,
}: CompletionDialogProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const values = {
    completedOn: formatDate(question.completedOn, locale),
    eventDate: formatDate(question.eventDate, locale),
  };

  function changeDate(): void {
    onChangeDate(question.eventDate);
    onClose();
  }

  return (
    <Dialog title={t('Is the completion date right?')} onClose={onClose}>
      <Text>{t(CONFLICT_MESSAGES[question.cause], values)}</Text>
      <Button variant="primary" label={t('Change to {eventDate}', values)} onPress={changeDate} />
      <Button label={t('Keep {completedOn}', values)} onPress={onConfirm} />
      <Button variant="tertiary" label={t('Cancel')} onPress={onClose} />
    </Dialog>
  );
}

interface DateCheck {
  /** Runs `onValid` at once, or after the user has confirmed an implausible date. */
  checkDates: (onValid: () => void) => void;
  dateDialog: ReactNode;
}

/** Asks once about a clock that is behind, and once about each implausible completion date. */
export function useDateCheck(
  content: CertificateContent,
  onChangeDate: (completedOn: IsoDate) => void,
): DateCheck {
  const dispatch = useAppDispatch();
  const record = useJobRecord();
  const { clock } = useServices();
  const [confirmedQuestions, setConfirmedQuestions] = useState<DateQuestion[]>([]);
  const [prompt, setPrompt] = useState<{ question: DateQuestion; onConfirm: () => void } | null>(
    null,
  );

  function askNextQuestion(onValid: () => void, answeredQuestions: DateQuestion[]): void {
    const dateConflict = findDateConflict(record, content, getToday(clock));
    const questions = compact([
      dispatch(checkClock(record)),
      dateConflict && { ...dateConflict, completedOn: content.completedOn },
    ]);
    const [question] = differenceWith(questions, answeredQuestions, isEqual);
    setConfirmedQuestions(answeredQuestions);
    if (question) {
      setPrompt({
        question,
        onConfirm: () => askNextQuestion(onValid, [...answeredQuestions, question]),
      });
    } else {
      setPrompt(null);
      onValid();
    }
  }

  function renderDialog(question: DateQuestion, onConfirm: () => void): ReactNode {
    const handlers = { onConfirm, onClose: () => setPrompt(null) };
    return 'completedOn' in question ? (
      <CompletionDialog question={question} onChangeDate={onChangeDate} {...handlers} />
    ) : (
      <ClockDialog conflict={question} {...handlers} />
    );
  }

  return {
    checkDates: (onValid) => askNextQuestion(onValid, confirmedQuestions),
    dateDialog: prompt && renderDialog(prompt.question, prompt.onConfirm),
  };
}
