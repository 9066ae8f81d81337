import { getHighestVersion } from '../../domain/certificate/certificateVersions';
import {
  defineMessage,
  getTranslator,
  type Message,
  type Translator,
} from '../../domain/text/translation';
import type { Tone } from '../../ui/theme';
import type {
  InconclusiveReason,
  MatchedVerification,
  SignedClaim,
  SourceKind,
  Verification,
} from './Verification';

export const LOCAL_FAULT_MESSAGE = defineMessage(
  'The fault is on this phone and says nothing about the document.',
);

/** How a verification is presented. */
interface Verdict {
  tone: Tone;
  title: string;
  /** Says what was checked, or what to do next. */
  message: string;
}

const INCONCLUSIVE_CAUSES: Record<InconclusiveReason, Message> = {
  indexIncomplete: defineMessage(
    'Some jobs could not be read, and this certificate may be in one of them.',
  ),
  recordUnreadable: defineMessage('The record of this job could not be read.'),
  recordCorrupt: defineMessage('The record of this job no longer matches its seals.'),
  photoUnreadable: defineMessage('An original photo of this certificate could not be read.'),
  photoAltered: defineMessage('An original photo of this certificate no longer matches its seal.'),
  signedPageInvalid: defineMessage('A page that the client signed on paper is missing or damaged.'),
};

function getMatchedVerdict(
  verification: MatchedVerification,
  sourceKind: SourceKind,
  t: Translator,
): Verdict {
  const { record, certificate, isRestored } = verification;
  if (verification.isSuperseded) {
    return {
      tone: 'warning',
      title: t('Verified — but replaced by a newer version'),
      message: t(
        'This matches version {version}. The current certificate is version {latestVersion}.',
        {
          version: certificate.payload.content.version,
          latestVersion: getHighestVersion(record),
        },
      ),
    };
  }
  return {
    tone: 'success',
    title: isRestored
      ? t('Verified — matches a restored record')
      : t('Verified — matches record on this device'),
    message:
      sourceKind === 'pdf'
        ? t('Every page and photo of this PDF is unchanged since it was sealed.')
        : t('An edited copy keeps its code, so check that the paper shows what is below.'),
  };
}

function formatForeignMessage(claim: SignedClaim, t: Translator): string {
  if ('pdf' in claim) {
    return t(
      'Every page and photo of this PDF is unchanged since it was sealed in the name of "{businessName}".',
      { businessName: claim.pdf.businessName },
    );
  }
  if (claim.qr.formatVersion === 1) {
    return t(
      'This code is unchanged since it was sealed. Check that the paper shows what is below.',
    );
  }
  return t(
    'This code is unchanged since it was sealed in the name of "{businessName}". Check that the paper shows what is below.',
    { businessName: claim.qr.businessName },
  );
}

function getAlteredVerdict(sourceKind: SourceKind, t: Translator): Verdict {
  const cause =
    sourceKind === 'pdf'
      ? t('This PDF was changed, or had something added, after it was sealed.')
      : t('This code is not the one that was sealed.');
  return {
    tone: 'danger',
    title: t('Altered — hash mismatch'),
    message: `${cause} ${t('Do not rely on this copy. Ask the contractor for the original PDF.')}`,
  };
}

function getUnrelatedVerdict(sourceKind: SourceKind, t: Translator): Verdict {
  if (sourceKind === 'qr') {
    return {
      tone: 'neutral',
      title: t('Not a certificate code'),
      message: t('Scan the QR code on page 1 of a certificate or work sign-off.'),
    };
  }
  return {
    tone: 'neutral',
    title: t('This PDF cannot be checked'),
    message: t(
      'It has no seal, which does not mean that it was altered. Another app may have saved it again, or an earlier version of this app made it. Scan its QR code if it has one, or ask the contractor for the original file.',
    ),
  };
}

export function getVerdict(
  verification: Verification,
  sourceKind: SourceKind,
  locale: string,
): Verdict {
  const t = getTranslator(locale);
  switch (verification.status) {
    case 'matched':
      return getMatchedVerdict(verification, sourceKind, t);
    case 'altered':
      return getAlteredVerdict(sourceKind, t);
    case 'unrelated':
      return getUnrelatedVerdict(sourceKind, t);
    case 'foreign':
      return {
        tone: 'info',
        title: t('Not from this device'),
        message: `${formatForeignMessage(verification, t)} ${t('A seal does not prove who made it, so also confirm the key.')}`,
      };
    case 'ownPdf':
      return {
        tone: 'success',
        title: t('Verified — sealed on this device'),
        message: t(
          'Every page and photo of this PDF is unchanged since it was sealed. Open the job to see if anything was signed, edited or voided later.',
        ),
      };
    case 'deleted':
      return {
        tone: 'warning',
        title: t('Job no longer on this phone'),
        message: t(
          "This phone's key sealed this, but the job was deleted or has not been restored. Restore a backup to check its photos and signatures.",
        ),
      };
    case 'newerFormat':
      return {
        tone: 'neutral',
        title: t('Update the app to check this'),
        message: t(
          'It says that it is from a newer version of the app. Nothing in it was checked.',
        ),
      };
    case 'inconclusive':
      return {
        tone: 'warning',
        title: t('Cannot be checked on this phone'),
        message: `${t(INCONCLUSIVE_CAUSES[verification.reason])} ${t(LOCAL_FAULT_MESSAGE)} ${t('Restore a backup, then check again.')}`,
      };
  }
}
