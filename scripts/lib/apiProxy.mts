/** Vite's `proxy` option, which puts the backend at `/api` of the app's own origin. */
export const apiProxy = (target: string) => ({
  "/api/": { target, rewrite: (path: string) => path.slice("/api".length) },
});
