import type { SignatureInput } from '../../domain/signature/signature';
import type { AppThunk } from '../../store/createAppStore';
import { selectSettings } from '../../store/sessionSlice';
import { updateSettings } from '../../store/settingsThunks';

/** Remembers the contractor's name and, when `shouldSave` is true, the strokes. */
export function rememberSigner(
  { signerName, strokesSvg }: SignatureInput,
  shouldSave: boolean,
): AppThunk {
  return async (dispatch, getState) => {
    if (shouldSave) return dispatch(updateSettings({ signerName, savedSignatureSvg: strokesSvg }));
    const settings = selectSettings(getState());
    // A saved signature keeps its owner's name when a colleague signs.
    if (settings.savedSignatureSvg === null && settings.signerName !== signerName) {
      await dispatch(updateSettings({ signerName }));
    }
  };
}
