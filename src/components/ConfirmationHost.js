import { useEffect } from 'react';
import { answerConfirmation, useConfirmation } from '../stores/confirmation';
import { useSession } from '../stores/session';
import Dialog from './Dialog';

/** Shows the dialog of requestConfirmation. */
export default function ConfirmationHost() {
  const { dialogProps, resolve } = useConfirmation();
  const endedSessionCount = useSession(session => session.endedSessionCount);

  // A question doesn't outlive the session in which it was asked.
  useEffect(() => () => answerConfirmation(false), [endedSessionCount]);

  return (
    <Dialog
      {...dialogProps}
      isOpen={resolve !== null}
      onConfirm={() => answerConfirmation(true)}
      onCancel={() => answerConfirmation(false)}
    />
  );
}
