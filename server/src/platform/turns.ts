import pLimit, { type LimitFunction } from 'p-limit';

type InTurn = <Result>(userId: string, work: () => Promise<Result>) => Promise<Result>;

/** Does one user's work a piece at a time, and different users' side by side. */
export function turnsByUser(): InTurn {
    const turns = new Map<string, LimitFunction>();
    return (userId, work) => {
        const inTurn = turns.get(userId) ?? pLimit(1);
        turns.set(userId, inTurn);
        return inTurn(work);
    };
}
