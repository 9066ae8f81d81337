import { createContext } from 'react';

/** The default `maxFontSizeMultiplier` of every `Text` below it. Undefined means no limit. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);
