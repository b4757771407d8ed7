import { create } from 'zustand';

// dialogProps stay after the answer, so that the dialog keeps its text while it fades.
export const useConfirmation = create(() => ({
  dialogProps: null,
  resolve: null,
}));

export function answerConfirmation(isConfirmed) {
  useConfirmation.getState().resolve?.(isConfirmed);
  useConfirmation.setState({ resolve: null });
}

/**
 * Shows a Dialog with { icon, title, message, confirmLabel, cancelLabel?,
 * isDestructive? } and resolves to whether the customer confirmed.
 */
export function requestConfirmation(dialogProps) {
  answerConfirmation(false);
  return new Promise(resolve =>
    useConfirmation.setState({ dialogProps, resolve }),
  );
}
