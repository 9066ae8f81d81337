import { calculateDeviceRotation } from './deviceRotation';

describe('calculateDeviceRotation', () => {
  it.each([
    { pitchDeg: -45, rollDeg: 0, alpha: -1.5708, beta: 0.7854, gamma: 0 },
    { pitchDeg: -30, rollDeg: 10, alpha: -1.9098, beta: 1.0215, gamma: 0.2922 },
    { pitchDeg: 5, rollDeg: 0, alpha: 1.5708, beta: 1.4835, gamma: 3.1416 },
    { pitchDeg: 0, rollDeg: 90, alpha: -3.1416, beta: 0, gamma: 1.5708 },
  ])(
    'converts heading 90°, pitch $pitchDeg° and roll $rollDeg°',
    ({ pitchDeg, rollDeg, alpha, beta, gamma }) => {
      expect(calculateDeviceRotation({ headingDeg: 90, pitchDeg, rollDeg })).toEqual({
        alpha: expect.closeTo(alpha, 3),
        beta: expect.closeTo(beta, 3),
        gamma: expect.closeTo(gamma, 3),
      });
    },
  );
});
