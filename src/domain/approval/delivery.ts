export const DELIVERY_ROUTES = ['text', 'email', 'shareSheet'] as const;

export type DeliveryRoute = (typeof DELIVERY_ROUTES)[number];

/** One send of a document to the client. It never changes. */
export interface Delivery {
  id: string;
  route: DeliveryRoute;
  contentHashes: string[];
  totalMinor: number;
  sentAtUtc: string;
  utcOffsetMinutes: number;
}
