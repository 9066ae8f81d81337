import { createQueryPatterns } from '../../../domain/job/jobSearch';
import { createCurrencyPattern } from '../../../domain/money/currencyPattern';
import { calculateLineTotalMinor } from '../../../domain/money/money';
import { parseHours } from '../../../domain/text/parseHours';
import { type ParsedNumber, parseNumber } from '../../../domain/text/parseNumber';
import { normalizeForSearch } from '../../../domain/text/searchText';
import { defineMessage, getTranslator } from '../../../domain/text/translation';
import { assertEqual, type ContractCheck } from './ContractCheck';

// These run the app's own functions where they rely on a feature in which Hermes can differ from Node.

/** Relies on the Intl.PluralRules polyfill. */
function checkPlurals(): undefined {
  const message = '{count, plural, one {# one} other {# other}}';
  for (const locale of ['en-US', 'es-US']) {
    const texts = [0, 1, 21_001].map((count) => getTranslator(locale)(message, { count }));
    assertEqual(`${locale} plurals`, texts, ['0 other', '1 one', '21,001 other']);
  }
}

/** Relies on lookbehind, Unicode property escapes, NFKC and BigInt. */
function checkNumbers(): undefined {
  const unitPattern = createCurrencyPattern('USD', 'en-US');
  const parseAmount = (text: string): ParsedNumber =>
    parseNumber(text, { locale: 'en-US', maxDecimalCount: 2, unitPattern });
  assertEqual('$1,250.50/hr', parseAmount('$1,250.50/hr'), { status: 'valid', value: 1250.5 });
  assertEqual('85,-', parseAmount('85,-'), { status: 'valid', value: 85 });
  assertEqual('85 DÓLARES', parseAmount('85 DÓLARES'), { status: 'valid', value: 85 });
  assertEqual('€85', parseAmount('€85'), { status: 'notANumber' });
  assertEqual('85⁵⁰', parseAmount('85⁵⁰'), { status: 'superscript' });
  assertEqual('1½ hours', parseHours('1½', 'en-US'), { status: 'valid', value: 1.5 });
  assertEqual('0.29 × 50', calculateLineTotalMinor(0.29, 50, 'USD'), 15);
}

/** Relies on lookbehind, Unicode property escapes and NFKC. */
function checkSearch(): undefined {
  const searchText = ` ${normalizeForSearch('Peña O’Brien, ＣＬＭ-0042')} `;
  assertEqual('searchText', searchText, ' pena o brien clm 0042 ');
  const matchingQueries = ['obrien', 'PEÑA 42', '2'].filter((query) =>
    createQueryPatterns(query).every((pattern) => pattern.test(searchText)),
  );
  assertEqual('matchingQueries', matchingQueries, ['obrien', 'PEÑA 42']);
}

export const ENGINE_CHECKS = {
  plurals: { label: defineMessage('Translations'), runCheck: checkPlurals },
  numbers: { label: defineMessage('Typed numbers'), runCheck: checkNumbers },
  search: { label: defineMessage('Searching'), runCheck: checkSearch },
} satisfies Record<string, ContractCheck>;
