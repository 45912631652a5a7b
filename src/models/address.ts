const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/i;

export const isHttps = (url: string): boolean => /^https:\/\/[^/]/i.test(url);

/** Whether a request to `url` is encrypted, or never leaves the machine. */
export const isPrivateRoute = (url: string): boolean =>
  isHttps(url) || LOOPBACK.test(url);
