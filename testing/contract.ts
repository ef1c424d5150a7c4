import { bindEndpoints, type Client } from '@gallery/api';
import { addFakeAsset, addFakeUser, createFakeServer } from '@gallery/api/fake';
import { beforeAll, describe } from 'vitest';
import { type Account, addAccount, type Connect, connectTo, signIn } from './accounts';
import { ADMIN } from './environment';
import { type Seed, seedAssets } from './seed';
import { serverForTests } from './server';

export interface Backend {
    admin: Account;
    connect: Connect;
    addAccount(name?: string): Promise<Account>;
    seed(owner: Account, seeds: Seed[]): Promise<string[]>;
}

type AnyCalls = Record<string, Record<string, (...args: unknown[]) => Promise<unknown>>>;

/** The server does not check its answers against the contract, so the tests do. */
const checkingAnswers = (client: Client): Client => ({
    upload: client.upload,
    ...bindEndpoints((endpoint, group, name) => async (...args) => {
        const answer = await (client as unknown as AnyCalls)[group]?.[name]?.(...args);
        return endpoint.output.parse(answer);
    }),
});

async function backendOf(url: string, connect: Connect, seed: Backend['seed']): Promise<Backend> {
    const admin = await signIn(url, ADMIN, connect);
    return { admin, connect, seed, addAccount: (name) => addAccount(url, admin, name, connect) };
}

/** Runs the same tests against the real server and against the in-memory fake. */
export function describeContract(name: string, tests: (backend: Backend) => void): void {
    describe(`${name}, on the server`, () => {
        const server = serverForTests();
        const backend = {} as Backend;
        beforeAll(async () => {
            const connect: Connect = (token) => checkingAnswers(connectTo(server.url)(token));
            const seed: Backend['seed'] = (owner, seeds) =>
                seedAssets(server.context, owner.id, seeds);
            Object.assign(backend, await backendOf(server.url, connect, seed));
        });
        tests(backend);
    });
    describe(`${name}, on the fake`, () => {
        const backend = {} as Backend;
        beforeAll(async () => {
            const { world, client } = createFakeServer();
            addFakeUser(world, { ...ADMIN, name: 'Admin', isAdmin: true });
            const seed: Backend['seed'] = async (owner, seeds) =>
                seeds.map((each) => addFakeAsset(world, { ...each, ownerId: owner.id }).id);
            Object.assign(backend, await backendOf('', (token) => client({ token }), seed));
        });
        tests(backend);
    });
}
