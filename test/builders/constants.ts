export const JOB_ID = '4f3a9c1e-7b2d-4e8a-9c56-0d1e2f3a4b5c';
export const KEY_FINGERPRINT = '21fe31dfa154a261626bf854046fd227';

/** 10:00 AM at `UTC_OFFSET_MINUTES`. The fake clock starts here. */
export const TIME_UTC = '2027-03-01T15:00:00.000Z';
export const UTC_OFFSET_MINUTES = -300;
