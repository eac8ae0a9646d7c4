/** The number of unread chat messages across the user's conversations. */
export function useUnreadChatCount(): number {
  return 0;
}
