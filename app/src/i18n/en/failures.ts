/** Keyed by `ApiError.code`. */
export const failures = {
  unreachable: 'The server can’t be reached. Check your connection and try again.',
  not_wrenchline:
    'Something other than your Wrenchline server answered. This network may need you to log in first.',
  unexpected_reply: 'The server’s answer wasn’t understood. The app or the server needs updating.',
  proxy_limit: 'That is larger than the server accepts.',
  session_ended: 'Your sign-in has ended. Sign in again.',
  storage: 'This phone couldn’t store that. Free up some space and try again.',
  queue_full: 'This phone holds as many unsent changes as it can. Reconnect to send them first.',
  unknown: 'Something went wrong. Try again in a moment.',
} as const;
