import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { number, object, type ObjectSchema, string } from 'yup';
import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import { getTranslator } from '../../domain/text/translation';
import { formatDate, type IsoDate } from '../../domain/time';
import { useServices } from '../../services/ServicesContext';
import { getToday } from '../../services/systemClock';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { DateField } from '../forms/DateField';
import { FormTextField } from '../forms/FormFields';
import { FormScreen } from '../forms/FormScreen';
import { createTextSchema } from '../forms/textSchemas';
import { useSchemaForm } from '../forms/useSchemaForm';
import { AttachmentField } from './AttachmentField';
import type { PaperSignatureValues } from './sealAttachments';
import { useAttachmentFiles } from './useAttachmentFiles';

interface FormValues extends Omit<PaperSignatureValues, 'pages'> {
  pageCount: number;
}

function createFormSchema(sentOn: IsoDate | null, locale: string): ObjectSchema<FormValues> {
  const t = getTranslator(locale);
  return object({
    pageCount: number().defined().min(1, t('Add the page that the client signed.')),
    signerName: createTextSchema(MAX_TEXT_LENGTHS.name).required(t('Enter who signed it.')),
    signedOn: string()
      .defined()
      .test('isAfterSending', (signedOn, { createError }) => {
        if (sentOn === null || signedOn >= sentOn) return true;
        const date = formatDate(sentOn, locale);
        return createError({
          message: t('This was sent on {date}. Choose that day or a later one.', { date }),
        });
      }),
  });
}

interface PaperSignatureFormProps<Result> {
  defaultSignerName: string;
  /** The day on which the content was first sent. Null until that content is chosen. */
  sentOn: IsoDate | null;
  saveLabel: string;
  onSave: (values: PaperSignatureValues) => Promise<Result>;
  onSaved: (result: Result) => void;
  /** Says what was sent, and what saving will do. */
  children: ReactNode;
}

/** The screen that takes the returned pages, with who signed them and when. */
export function PaperSignatureForm<Result>({
  defaultSignerName,
  sentOn,
  onSave,
  children,
  ...screenProps
}: PaperSignatureFormProps<Result>): ReactNode {
  const t = useTranslator();
  const today = getToday(useServices().clock);
  const defaultValues: FormValues = {
    pageCount: 0,
    signerName: defaultSignerName,
    signedOn: today,
  };
  // A clock that was wrong at the time of sending must not rule out every date.
  const form = useSchemaForm(
    createFormSchema(sentOn !== null && sentOn > today ? today : sentOn, useLocale()),
    defaultValues,
  );
  const { control } = form;
  const pageCount = useController({ control, name: 'pageCount' });
  const date = useController({ control, name: 'signedOn' });
  const pages = useAttachmentFiles(pageCount.field.onChange);

  return (
    <FormScreen
      {...screenProps}
      title={t('Signed on paper')}
      form={form}
      onSave={({ signerName, signedOn }) => onSave({ signerName, signedOn, pages: pages.files })}
    >
      <AttachmentField
        {...pages}
        label={t('Signed page')}
        hint={t(
          'Check that it shows the signature and the total. Once saved, it is sealed and cannot be removed.',
        )}
        errorMessage={pageCount.fieldState.error?.message}
      />
      {children}
      <FormTextField
        control={control}
        name="signerName"
        label={t('Who signed')}
        content="name"
        isLast
      />
      <DateField
        label={t('Date signed')}
        value={date.field.value}
        onChange={date.field.onChange}
        errorMessage={date.fieldState.error?.message}
      />
    </FormScreen>
  );
}
