export const isOnline = async (): Promise<boolean> => navigator.onLine;
