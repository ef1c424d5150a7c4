import { ApiError, type Client, createClient } from '@gallery/api';
import prompts from 'prompts';
import { Problem } from '../platform/problem';

async function askCredentials(): Promise<{ email: string; password: string }> {
    const { GALLERY_EMAIL: email, GALLERY_PASSWORD: password } = process.env;
    if (email && password) return { email, password };
    if (!process.stdin.isTTY) {
        throw new Problem('Set GALLERY_EMAIL and GALLERY_PASSWORD, or run this in a terminal.');
    }
    const answers = await prompts(
        [
            { name: 'email', message: 'E-mail', type: email ? null : 'text' },
            { name: 'password', message: 'Password', type: password ? null : 'password' },
        ],
        { onCancel: () => process.exit(130) }
    );
    return { email: email || answers.email, password: password || answers.password };
}

/** Runs a command's work in a session of its own on the server at `url`. */
export async function whileSignedIn<Result>(
    url: string,
    work: (client: Client, session: { baseUrl: string; token: string }) => Promise<Result>
): Promise<Result> {
    if (!/^https?:\/\//i.test(url) || !URL.canParse(url)) {
        throw new Problem(`"${url}" is not a server's address. Begin it with http:// or https://`);
    }
    const session = { baseUrl: url.replace(/\/+$/, ''), token: '' };
    const client = createClient({
        baseUrl: () => session.baseUrl,
        token: () => session.token,
        // A server that is busy with an import may be slow, and nobody is there to press Retry.
        axios: { timeout: 120_000, proxy: false },
    });
    const server = await client.accounts.ping().catch(() => undefined);
    if (!server?.serverId) {
        throw new Problem(
            `Server not reachable at ${url}. Start it with "gallery serve", or name yours with --server.`
        );
    }
    if (server.needsSetUp) {
        throw new Problem('The server has no account yet. Open the set-up link that it printed.');
    }
    try {
        session.token = (await client.accounts.signIn(await askCredentials())).token;
        return await work(client, session);
    } catch (error) {
        throw error instanceof ApiError ? new Problem(error.message) : error;
    } finally {
        // If the server has gone, the session lapses by itself.
        if (session.token) await client.accounts.signOut().catch(() => {});
    }
}
