import { createFakeServices } from '../fakes/createFakeServices';

export function createServicesInLocale(locale: string) {
  const services = createFakeServices();
  services.system.getLocaleInfo.mockReturnValue({
    locale,
    regionCode: locale.slice(-2),
    tempUnit: 'F',
  });
  return services;
}
