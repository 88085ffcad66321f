export interface Message {
  /** A later message with the same id takes this one's place. */
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  href: string;
}

export interface Notifier {
  /** Asks for permission unless the user has already answered. Resolves with whether it is given. */
  register(): Promise<boolean>;
  /** Calls back with each message that the user taps. Returns a function that stops it. */
  onMessage(listener: (message: Pick<Message, 'href'>) => void): () => void;
  showLocal(message: Message): Promise<void>;
}
