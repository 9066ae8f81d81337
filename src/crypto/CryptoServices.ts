import type { Services } from '../services/Services';

export type CryptoServices = Pick<Services, 'crypto' | 'calculateSha256' | 'codecs'>;
