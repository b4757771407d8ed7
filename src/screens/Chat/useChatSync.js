/** Runs while a customer is logged in. */
export function useChatSync() {}
