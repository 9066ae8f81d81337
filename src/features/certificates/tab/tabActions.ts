import { compact } from 'es-toolkit';
import type { Href } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileBadge from 'lucide-react-native/icons/file-badge';
import Paperclip from 'lucide-react-native/icons/paperclip';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import {
  getBuilderUrl,
  getCertificateUrl,
  getSigningCopyUrl,
} from '../../../common/navigation/certificateUrls';
import { findLastDelivery } from '../../../domain/approval/delivery';
import { type CertificateKind, getCertificateKind } from '../../../domain/certificate/certificate';
import { hasChangedSinceIssue } from '../../../domain/certificate/certificateChanges';
import { findLatestCertificate } from '../../../domain/certificate/certificateVersions';
import type { SigningCopy } from '../../../domain/certificate/signingCopies';
import type { JobRecord } from '../../../domain/job/jobRecord';
import { isPairComplete, listPhotoPairs } from '../../../domain/photo/photoPair';
import { defineMessage, type Message } from '../../../domain/text/translation';
import type { IconComponent } from '../../../ui/Icon';

export interface TabAction {
  icon: IconComponent;
  label: Message;
  /** Shown when it is not the main action. */
  detail?: Message;
  /** Null disables the action. */
  url: Href | null;
}

const REISSUE_DETAIL = defineMessage('Makes the next version, with new signatures.');

const BUILDER_ACTIONS = {
  certificate: {
    first: {
      icon: FileBadge,
      label: defineMessage('Generate certificate'),
      detail: defineMessage('With a Before and After pair.'),
    },
    reissue: {
      icon: RefreshCw,
      label: defineMessage('Re-issue certificate'),
      detail: REISSUE_DETAIL,
    },
  },
  workSignOff: {
    first: {
      icon: ClipboardCheck,
      label: defineMessage('Generate work sign-off'),
      detail: defineMessage('Signed and sealed, with any photo or none.'),
    },
    reissue: {
      icon: RefreshCw,
      label: defineMessage('Re-issue work sign-off'),
      detail: REISSUE_DETAIL,
    },
  },
};

const SEND_LABELS: Record<CertificateKind, Message> = {
  certificate: defineMessage('Send certificate'),
  workSignOff: defineMessage('Send work sign-off'),
};

/** A job with a Before photo leads to a certificate, and any other to a work sign-off. */
function listBuilderActions(record: JobRecord): TabAction[] {
  const latestContent = findLatestCertificate(record)?.payload.content;
  const latestKind = latestContent && getCertificateKind(latestContent);
  const createAction = (kind: CertificateKind): TabAction => ({
    ...BUILDER_ACTIONS[kind][kind === latestKind ? 'reissue' : 'first'],
    url: getBuilderUrl(record.job.id, kind),
  });

  const pairs = listPhotoPairs(record.photos);
  if (pairs.some(isPairComplete)) {
    return compact([
      createAction('certificate'),
      latestKind === 'workSignOff' && createAction('workSignOff'),
    ]);
  }
  const isAfterMissing = pairs.length > 0 && !latestContent;
  return compact([
    isAfterMissing && { ...createAction('certificate'), url: null },
    createAction('workSignOff'),
  ]);
}

/** Lists what the user can do next, main action first. It is never empty. */
export function listTabActions(
  record: JobRecord,
  currentCopy: SigningCopy | undefined,
): TabAction[] {
  const jobId = record.job.id;
  const currentCertificate = hasChangedSinceIssue(record)
    ? undefined
    : findLatestCertificate(record);
  return compact([
    currentCopy &&
      !findLastDelivery(record, currentCopy.contentHash) && {
        icon: Send,
        label: defineMessage('Send to the client'),
        url: getSigningCopyUrl(jobId, currentCopy.contentHash, 'send'),
      },
    currentCopy && {
      icon: Paperclip,
      label: defineMessage('Attach signed page'),
      url: getSigningCopyUrl(jobId, currentCopy.contentHash, 'attach'),
    },
    currentCertificate && {
      icon: Send,
      label: SEND_LABELS[getCertificateKind(currentCertificate.payload.content)],
      url: getCertificateUrl(jobId, currentCertificate.id),
    },
    ...listBuilderActions(record),
  ]);
}
