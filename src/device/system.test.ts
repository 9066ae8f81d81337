import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales, type Locale } from 'expo-localization';

import { mockAppState } from '../../test/mockAppState';
import { system } from './system';

jest.mock('expo-localization');
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));

it('releases only its own wake lock', () => {
  const releaseFirstLock = system.keepScreenAwake();
  system.keepScreenAwake();

  releaseFirstLock();

  const [firstArguments, secondArguments] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([firstArguments]);
  expect(secondArguments).not.toEqual(firstArguments);
});

describe('getLocaleInfo', () => {
  function mockLocale(locale: Partial<Locale>) {
    jest.mocked(getLocales).mockReturnValue([{ languageTag: 'en', ...locale } as Locale]);
  }

  it.each([
    ['en-US-u-mu-celsius', 'en-US', { languageCode: 'en', languageRegionCode: 'US' }],
    ['de_DE', 'de-DE', { languageCode: 'de', languageRegionCode: 'DE' }],
    ['zh-Hant', 'zh-Hant', { languageCode: 'zh', languageScriptCode: 'Hant' }],
    [
      'es-US',
      'es-US',
      { languageCode: 'es', languageScriptCode: 'Latn', languageRegionCode: 'US' },
    ],
    ['es', 'es-US', { languageCode: 'es', languageRegionCode: null, regionCode: 'US' }],
    ['und', 'en', { languageCode: null }],
  ])('reports language tag %s as %s', (languageTag, expected, subtags) => {
    mockLocale({ languageTag, ...subtags });

    expect(system.getLocaleInfo().locale).toBe(expected);
  });

  it("takes the region from the phone's language when the app's language has none", () => {
    jest
      .mocked(getLocales)
      .mockReturnValue([
        { languageTag: 'es', languageCode: 'es', regionCode: null } as Locale,
        { languageTag: 'en-US', languageCode: 'en', regionCode: 'US' } as Locale,
      ]);

    expect(system.getLocaleInfo().locale).toBe('es-US');
  });

  it("reports the region setting, not the language's region", () => {
    mockLocale({ languageRegionCode: 'US', regionCode: 'DE' });

    expect(system.getLocaleInfo().regionCode).toBe('DE');
  });

  it.each([
    { temperatureUnit: 'fahrenheit', expected: 'F' },
    { temperatureUnit: 'celsius', expected: 'C' },
    { temperatureUnit: null, expected: 'C' },
  ] as const)('reports unit $temperatureUnit as $expected', ({ temperatureUnit, expected }) => {
    mockLocale({ temperatureUnit });

    expect(system.getLocaleInfo().tempUnit).toBe(expected);
  });
});

describe('watchForeground', () => {
  it('reports a move to the background and back', () => {
    const { emitState } = mockAppState();
    const onChange = jest.fn();
    system.watchForeground(onChange);

    emitState('background');
    emitState('active');

    expect(onChange.mock.calls).toEqual([[false], [true]]);
  });

  it('ignores an iOS system prompt', () => {
    const { emitState } = mockAppState();
    const onChange = jest.fn();
    system.watchForeground(onChange);

    emitState('inactive');
    emitState('active');

    expect(onChange).not.toHaveBeenCalled();
  });

  it('removes its listener when unsubscribed', () => {
    const { remove } = mockAppState();
    const unsubscribe = system.watchForeground(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
