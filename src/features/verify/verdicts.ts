import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import QrCode from 'lucide-react-native/icons/qr-code';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IconComponent } from '../../ui/Icon';
import type { Tone } from '../../ui/theme';
import type { InconclusiveVerification, MatchedVerification, Verification } from './Verification';

/** How a verification is presented. */
interface Verdict {
  tone: Tone;
  icon: IconComponent;
  title: string;
  /** Says what to do next. */
  message: string;
}

const FIXED_VERDICTS = {
  altered: {
    tone: 'danger',
    icon: ShieldX,
    title: 'Altered — hash mismatch',
    message:
      'This code is not the one that was sealed. Do not rely on this copy. Ask the contractor for the original PDF.',
  },
  foreign: {
    tone: 'warning',
    icon: CircleQuestionMark,
    title: 'Not from this device',
    message:
      "Anyone can make a code like this. It is the contractor's only if the key fingerprint below is theirs. Ask to see it in Settings on their phone.",
  },
  deleted: {
    tone: 'warning',
    icon: TriangleAlert,
    title: 'Job no longer on this phone',
    message:
      "This phone's key sealed this code, but the job was deleted or has not been restored. Restore a backup to check its photos and signatures.",
  },
  newerFormat: {
    tone: 'neutral',
    icon: QrCode,
    title: 'Update the app to check this code',
    message: 'This code says it is from a newer version of the app. Nothing in it was checked.',
  },
  unrelated: {
    tone: 'neutral',
    icon: QrCode,
    title: 'Not a certificate code',
    message: 'Scan the QR code on page 1 of a completion certificate.',
  },
} satisfies Record<string, Verdict>;

const INCONCLUSIVE_CAUSES: Record<InconclusiveVerification['reason'], string> = {
  indexIncomplete: 'Some jobs could not be read, and this certificate may be in one of them.',
  recordUnreadable: 'The record of this job could not be read.',
  recordCorrupt: 'The record of this job no longer matches its seals.',
  photoUnreadable: 'An original photo of this certificate could not be read.',
  photoAltered: 'An original photo of this certificate no longer matches its seal.',
};

function getMatchedVerdict(verification: MatchedVerification): Verdict {
  const { record, certificate, isSuperseded, isRestored } = verification;
  if (isSuperseded) {
    return {
      tone: 'warning',
      icon: TriangleAlert,
      title: 'Verified — but replaced by a newer version',
      message: `This code matches version ${certificate.payload.content.version}. The current certificate is version ${record.certificates.length}.`,
    };
  }
  return {
    tone: 'success',
    icon: ShieldCheck,
    title: isRestored
      ? 'Verified — matches a restored record'
      : 'Verified — matches record on this device',
    message: 'An edited copy keeps its code, so check that the paper shows what is below.',
  };
}

export function getVerdict(verification: Verification): Verdict {
  if (verification.status === 'matched') return getMatchedVerdict(verification);
  if (verification.status !== 'inconclusive') return FIXED_VERDICTS[verification.status];
  return {
    tone: 'warning',
    icon: TriangleAlert,
    title: 'Cannot be checked on this phone',
    message: `${INCONCLUSIVE_CAUSES[verification.reason]} The fault is on this phone and says nothing about the paper. Restore a backup, then scan again.`,
  };
}
