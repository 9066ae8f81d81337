/** The product's name, which is never translated. */
export const APP_NAME = 'Before After';
