import { compact } from 'es-toolkit';
import { isLandscape } from '../photo/photoGeometry';
import { getTranslator, type Translator } from '../text/translation';
import type { PhotoFraming } from './overlayRotation';
import { ALIGNMENT_TOLERANCE_DEG, type AngleAlignment, type PoseAlignment } from './poseAlignment';
import { isSteepPitch, roundToQuarterTurn } from './poseCorrection';

/** Beyond this turn the subject is out of view, so the other hints are left out. */
const MAX_IN_VIEW_TURN_DEG = 45;

export type HintDirection =
  'aligned' | 'left' | 'right' | 'up' | 'down' | 'clockwise' | 'counterclockwise';

export interface AimingHint {
  direction: HintDirection;
  text: string;
}

function getTurnHint({ deltaDeg, isAligned }: AngleAlignment, t: Translator): AimingHint {
  if (isAligned) return { direction: 'aligned', text: t('Heading OK') };
  return deltaDeg > 0
    ? { direction: 'right', text: t('Turn right {angleDeg}°', { angleDeg: deltaDeg }) }
    : { direction: 'left', text: t('Turn left {angleDeg}°', { angleDeg: -deltaDeg }) };
}

function getTiltHint({ deltaDeg, isAligned }: AngleAlignment, t: Translator): AimingHint {
  if (isAligned) return { direction: 'aligned', text: t('Tilt OK') };
  return deltaDeg > 0
    ? { direction: 'up', text: t('Tilt up {angleDeg}°', { angleDeg: deltaDeg }) }
    : { direction: 'down', text: t('Tilt down {angleDeg}°', { angleDeg: -deltaDeg }) };
}

/** Upright and sideways both count as level. */
function isLevel({ rollDeg }: PhotoFraming): boolean {
  return (
    rollDeg === null || Math.abs(rollDeg - roundToQuarterTurn(rollDeg)) <= ALIGNMENT_TOLERANCE_DEG
  );
}

function getLeanHint(
  { deltaDeg, isAligned }: AngleAlignment,
  before: PhotoFraming,
  t: Translator,
): AimingHint {
  if (isAligned) return { direction: 'aligned', text: t('Level OK') };
  const hint: AimingHint =
    deltaDeg > 0
      ? { direction: 'clockwise', text: t('Lean right {angleDeg}°', { angleDeg: deltaDeg }) }
      : {
          direction: 'counterclockwise',
          text: t('Lean left {angleDeg}°', { angleDeg: -deltaDeg }),
        };
  return isLevel(before) ? { ...hint, text: t('Level the phone') } : hint;
}

function formatGripInstruction(before: PhotoFraming, t: Translator): string {
  if (isLandscape(before)) return t('Turn the phone sideways');
  return Math.abs(before.rollDeg ?? 0) > 90
    ? t('Turn the phone upside down')
    : t('Turn the phone upright');
}

/** Lists what to do to match the Before photo. `alignment` is null when either pose is unknown. */
export function listAimingHints(
  alignment: PoseAlignment | null,
  before: PhotoFraming,
  locale: string,
): AimingHint[] {
  const t = getTranslator(locale);
  const gripText = formatGripInstruction(before, t);
  const sidewaysHint: AimingHint | null = isLandscape(before)
    ? { direction: 'counterclockwise', text: gripText }
    : null;
  if (!alignment) return compact([sidewaysHint]);

  const { turn, tilt, lean, isGripMatched } = alignment;
  if (!isGripMatched) {
    return [{ direction: lean.deltaDeg > 0 ? 'clockwise' : 'counterclockwise', text: gripText }];
  }
  // Over a floor or ceiling, only a matching heading shows that the phone is already sideways.
  const steepGripHint = isSteepPitch(before.pitchDeg ?? 0) ? sidewaysHint : null;
  if (turn && Math.abs(turn.deltaDeg) > MAX_IN_VIEW_TURN_DEG) {
    return compact([getTurnHint(turn, t), steepGripHint]);
  }
  return compact([
    turn ? getTurnHint(turn, t) : steepGripHint,
    getTiltHint(tilt, t),
    getLeanHint(lean, before, t),
  ]);
}
