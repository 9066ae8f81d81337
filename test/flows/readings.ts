import type { Measurements } from '../../src/domain/reading/reading';
import { enterText } from '../userActions';

export async function fillReadingForm({ ambientC, rhPct, surfaceC }: Measurements) {
  await enterText('Air temperature (°C)', String(ambientC));
  await enterText('Relative humidity (%)', String(rhPct));
  await enterText('Surface temperature (°C)', String(surfaceC));
}
