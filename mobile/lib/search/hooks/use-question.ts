import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Flat } from '@/utils/screens';
import { BLANK, type Query, withText } from '../utils/query';

/** Keys that fall faster than this send one search. It counts towards the time to results. */
const TYPING_PAUSE_MS = 30;
/** After this long with no key, the user is taken to have finished. */
const REST_MS = 600;

export interface Question {
    /** What the box shows. */
    draft: Query;
    /** What the server is asked. It trails the draft while keys fall. */
    asked: Query;
    isTyping: boolean;
    /** The last change was a key, so the last word may be unfinished. */
    isTyped: boolean;
    type(text: string): void;
    ask(query: Query): void;
}

const queryOf = (params: TabParams['Search']): Query => ({
    ...BLANK,
    text: params?.q ?? '',
    like: params?.like,
});

const settled = (query: Query) => ({ draft: query, asked: query, isTyping: false, isTyped: false });

/** The search being made. It follows the screen's address, and the address follows it. */
export function useQuestion(params: TabParams['Search']): Question {
    const navigation = useNavigation<NavigationProp<Flat<TabParams>, 'Search'>>();
    const [state, setState] = useState(() => settled(queryOf(params)));
    const { draft, isTyping } = state;
    const ask = useCallback((query: Query) => setState(settled(query)), []);

    useEffect(() => {
        if (!isTyping) return;
        const timers = [
            setTimeout(() => setState((now) => ({ ...now, asked: draft })), TYPING_PAUSE_MS),
            setTimeout(() => setState((now) => ({ ...now, isTyping: false })), REST_MS),
        ];
        return () => timers.forEach(clearTimeout);
    }, [draft, isTyping]);

    const [q, like] = [params?.q, params?.like];
    const address = useRef({ q, like });
    /** Whether this is news, and not the echo of what the other side already has. */
    const moveTo = useEffectEvent((next: typeof address.current): boolean => {
        const isNews = next.q !== address.current.q || next.like !== address.current.like;
        address.current = next;
        return isNews;
    });
    useEffect(() => {
        if (moveTo({ q, like })) ask(queryOf({ q, like }));
    }, [q, like, ask]);
    useEffect(() => {
        const next = { q: draft.text || undefined, like: draft.like };
        if (!isTyping && moveTo(next)) navigation.setParams(next);
    }, [draft, isTyping, navigation]);

    const type = (text: string): void =>
        setState((now) => ({
            ...now,
            draft: withText(now.draft, text),
            isTyping: true,
            isTyped: true,
        }));
    return { ...state, ask, type };
}
