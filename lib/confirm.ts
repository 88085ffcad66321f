import { Watched } from './watched';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const openQuestion = new Watched<(Question & { answer(confirmed: boolean): void }) | null>(
  null,
);

/** Asks the user before going on. `Alert.alert` does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  openQuestion.get()?.answer(false);
  return new Promise((resolve) => {
    openQuestion.set({
      ...question,
      answer(confirmed) {
        openQuestion.set(null);
        resolve(confirmed);
      },
    });
  });
}
