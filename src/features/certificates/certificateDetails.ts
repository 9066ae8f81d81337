import { AUTHORIZED_TOTAL_LABEL } from '../../documents/parts/totals';
import type { CertificateContent } from '../../domain/certificate/certificate';
import { formatMoney } from '../../domain/money/money';
import { formatDate } from '../../domain/time';
import type { Detail } from '../../ui/DetailList';

/** Lists the client, completion date and authorized total of a certificate. */
export function listCertificateDetails(
  { job, completedOn, totalMinor }: CertificateContent,
  locale: string,
): Detail[] {
  return [
    { label: 'Client', value: job.clientName },
    { label: 'Completed', value: formatDate(completedOn, locale) },
    { label: AUTHORIZED_TOTAL_LABEL, value: formatMoney(totalMinor, job.currency, locale) },
  ];
}
