import { useEffect } from 'react';
import { type StoreApi, useStore } from 'zustand';

/** For a sheet that is mounted for the whole session: the next account must not find it open. */
export function useSheetState<State>(store: StoreApi<State>): State {
    useEffect(() => () => store.setState(store.getInitialState(), true), [store]);
    return useStore(store);
}
