/** Opens other apps. Each call rejects when the phone has no app for it. */
export interface Links {
  /** `url` is a `tel:`, `sms:` or `mailto:` URL. */
  openUrl: (url: string) => Promise<void>;
  openMap: (address: string) => Promise<void>;
}
