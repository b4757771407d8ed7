import { addMilliseconds, DAY_MS } from '@arnika/domain';
import { countConversationsWaitingSince } from '../conversations/queries.js';

export default async function checkChat({ pool, clock }) {
  const conversationCount = await countConversationsWaitingSince(
    pool,
    addMilliseconds(clock.now(), -DAY_MS),
  );
  return conversationCount > 0
    ? [`Conversations unanswered for over 24 hours: ${conversationCount}`]
    : [];
}
