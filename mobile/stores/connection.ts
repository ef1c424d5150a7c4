import { create } from 'zustand';

/** Whether the server answered the last call. The phone's own idea of "online" is not trusted. */
export const useConnection = create<{ isReachable: boolean }>(() => ({ isReachable: true }));

export const useIsOffline = (): boolean => useConnection((connection) => !connection.isReachable);
