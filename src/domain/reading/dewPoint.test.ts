import { calculateDewPointC } from './dewPoint';

// The first row follows from ASHRAE 2017 saturation pressures, the others from PsychroLib.
it.each([
  { ambientC: 25, rhPct: 27.529, expectedC: 5 },
  { ambientC: 5, rhPct: 90, expectedC: 3.498 },
  { ambientC: 20, rhPct: 50, expectedC: 9.272 },
  { ambientC: 40, rhPct: 90, expectedC: 38.038 },
])(
  'is within 0.05 of $expectedC °C at $ambientC °C and an RH of $rhPct',
  ({ ambientC, rhPct, expectedC }) => {
    expect(calculateDewPointC(ambientC, rhPct)).toBeCloseTo(expectedC, 1);
  },
);

it.each([0, 100.1, NaN])('throws when rhPct is %p', (rhPct) => {
  expect(() => calculateDewPointC(20, rhPct)).toThrow(RangeError);
});
