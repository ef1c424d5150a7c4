import { ApiError, type Client, createClient } from '@gallery/api';
import prompts from 'prompts';
import { errorCode, Problem, reasonOf } from '../platform/problem';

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

/** The client tells only that no answer came. A certificate is the cause that nobody would guess. */
async function whyUnreachable(url: string): Promise<string> {
    const cause = await fetch(`${url}/api/ping`, { signal: AbortSignal.timeout(5000) }).then(
        () => undefined,
        (error) => error.cause
    );
    const code = errorCode(cause) ?? '';
    if (/CERT|SIGNATURE/.test(code)) {
        return (
            `The certificate of ${url} is not trusted: ${reasonOf(cause)}\nUse the name that it ` +
            'was made for. If you signed it yourself, name its file in NODE_EXTRA_CA_CERTS.'
        );
    }
    const advice =
        /^(UND_ERR_SOCKET|ECONNRESET)$/.test(code) && url.startsWith('http:')
            ? 'If it was started with --cert, give its https:// address with --server.'
            : 'Start it with "gallery serve", or name yours with --server.';
    return `Server not reachable at ${url}. ${advice}`;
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
    if (!server?.serverId) throw new Problem(await whyUnreachable(session.baseUrl));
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
