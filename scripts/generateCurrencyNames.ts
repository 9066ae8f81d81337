/** Writes the currency names of Node's CLDR data to a file, because Hermes has no `Intl.DisplayNames`. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { mapValues, upperFirst } from 'es-toolkit';

import { CURRENCY_CODES } from '../src/domain/money/currency';
import { LANGUAGE_NAMES } from '../src/domain/text/language';

const OUTPUT_PATH = path.join(__dirname, '../src/domain/money/currencyNames.json');

const namesByLanguage = mapValues(LANGUAGE_NAMES, (_name, language) => {
  const displayNames = new Intl.DisplayNames(language, { type: 'currency', fallback: 'none' });
  return Object.fromEntries(
    CURRENCY_CODES.flatMap((code) => {
      const name = displayNames.of(code);
      return name ? [[code, upperFirst(name)]] : [];
    }),
  );
});
writeFileSync(OUTPUT_PATH, `${JSON.stringify(namesByLanguage, null, 2)}\n`);
