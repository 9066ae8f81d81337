export interface QrReader {
  /** Resolves the text of each QR code in an image file. Rejects when it cannot be searched. */
  readQrTexts: (imageUri: string) => Promise<string[]>;
}
