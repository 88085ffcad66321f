/** What a store says of one purchase of premium. */
export interface Purchase {
  /** The same in every receipt for this purchase, restored ones too. */
  id: string;
  refunded: boolean;
  /** When the store said so. A receipt signed before a refund still verifies, so the later word stands. */
  statedAt: string;
  isTest?: boolean;
  /** The user id that the app gave the store when buying. */
  buyerId?: string;
}

export interface Store {
  /** As a receipt names it. */
  name: string;
  /** Refuses anything but a receipt of this store's, for premium in this app. */
  verify(proof: string): Promise<Purchase>;
  /** For a store that calls us about refunds. Null when the message is about something else. */
  readNotification?(body: unknown): Promise<Purchase | null>;
  /** For a store that has to be asked. */
  recentRefunds?(): AsyncIterable<Purchase>;
}
