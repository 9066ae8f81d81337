/** The archive is a published format, so its text does not follow the app's language. */
export const ARCHIVE_LOCALE = 'en-US';
