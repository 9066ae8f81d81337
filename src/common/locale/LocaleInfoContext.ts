import { createContext } from 'react';
import type { LocaleInfo } from '../../services/system';

export const LocaleInfoContext = createContext<LocaleInfo | null>(null);
