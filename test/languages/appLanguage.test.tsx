import { screen, waitFor } from '@testing-library/react-native/pure';
import { updateSettings } from '../../src/store/settingsThunks';
import { renderApp } from '../renderApp';
import { saveFirstJob } from '../scenarios/JobScenario';
import { setUpStore } from '../scenarios/launchStore';
import { readStoredRecord } from '../scenarios/readStoredRecord';
import { enterText, pressButton, pressControl } from '../userActions';
import { createServicesInLocale } from './phoneLocale';

it.each([
  ['es-US', 'Configure su negocio'],
  ['fr-FR', 'Set up your business'],
])('titles Setup on a phone in %s "%s"', async (phoneLocale, expectedTitle) => {
  await renderApp({ services: createServicesInLocale(phoneLocale) });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('shows a validation error in the language of the phone', async () => {
  await renderApp({ services: createServicesInLocale('es-US') });

  await pressButton('Continuar');

  expect(await screen.findByText('Escriba el nombre de su negocio.')).toBeOnTheScreen();
});

it.each([
  { phoneLocale: 'en-US', rowName: 'Language', choice: 'Español', expectedTitle: 'Ajustes' },
  { phoneLocale: 'es-US', rowName: 'Idioma', choice: 'English', expectedTitle: 'Settings' },
])(
  'switches a phone in $phoneLocale to $choice',
  async ({ phoneLocale, rowName, choice, expectedTitle }) => {
    const services = createServicesInLocale(phoneLocale);
    await setUpStore(services);
    await renderApp({ services, url: '/settings' });

    await pressButton(rowName);
    await pressControl('radio', choice);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  },
);

describe.each([
  { language: 'en', fieldLabel: 'Amount (USD)', saveLabel: 'Save payment' },
  { language: 'es', fieldLabel: 'Monto (USD)', saveLabel: 'Guardar pago' },
] as const)('with the app language $language', ({ language, fieldLabel, saveLabel }) => {
  it.each([
    ['1,250', 'es-US'],
    ['1,250', 'es-MX'],
    ['1.250', 'es-ES'],
  ])('reads %s on a phone in %s as 1250', async (typedText, phoneLocale) => {
    const services = createServicesInLocale(phoneLocale);
    const job = await saveFirstJob(services);
    await job.store.dispatch(updateSettings({ appLanguage: language }));
    await renderApp({ services, url: `/jobs/${job.id}/payments/new` });

    await enterText(fieldLabel, typedText);
    await pressButton(saveLabel);

    await waitFor(async () =>
      expect((await readStoredRecord(services, job.id)).payments).toMatchObject([
        { amountMinor: 125_000 },
      ]),
    );
  });
});

it('deletes all data after the Spanish confirmation word', async () => {
  const services = createServicesInLocale('es-US');
  await setUpStore(services);
  await renderApp({ services, url: '/settings' });

  await pressButton('Borrar todos los datos');
  await enterText('Escriba BORRAR para confirmar', 'borrar');
  await pressButton('Borrar todo');

  expect(await screen.findByText('Configure su negocio')).toBeOnTheScreen();
});

it('follows a language that the phone got while the app was in the background', async () => {
  const services = createServicesInLocale('en-US');
  await renderApp({ services });
  services.system.getLocaleInfo.mockReturnValue({
    locale: 'es-US',
    regionCode: 'US',
    tempUnit: 'F',
  });

  await services.system.foregroundChanges.emitEvent(true);

  expect(await screen.findByText('Configure su negocio')).toBeOnTheScreen();
});
