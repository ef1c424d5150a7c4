import { z } from 'zod';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Who may call at all. What a signed-in caller may see is the server's access rule. */
export type Caller = 'anyone' | 'member' | 'admin';

/**
 * One JSON call. Its input is one flat object: fields named in the path go there, and the rest go
 * in the query for GET and DELETE, or else in the body.
 */
export interface Endpoint<
    Input extends z.ZodObject = z.ZodObject,
    Output extends z.ZodType = z.ZodType,
> {
    method: Method;
    path: string;
    summary: string;
    caller: Caller;
    status: number;
    input: Input;
    output: Output;
}

const noInput = z.object({});
const noOutput = z.void();

export function endpoint<
    Input extends z.ZodObject = typeof noInput,
    Output extends z.ZodType = typeof noOutput,
>(
    route: `${Method} /api/${string}`,
    details: { summary: string; caller?: Caller; status?: number; input?: Input; output?: Output }
): Endpoint<Input, Output> {
    const [method, path] = route.split(' ') as [Method, string];
    return {
        method,
        path,
        summary: details.summary,
        caller: details.caller ?? 'member',
        status: details.status ?? (details.output ? 200 : 204),
        input: (details.input ?? noInput) as Input,
        output: (details.output ?? noOutput) as Output,
    };
}

export const pathFields = (path: string): string[] =>
    path.split('/').flatMap((part) => (part.startsWith(':') ? [part.slice(1)] : []));

export const sendsBody = (method: Method): boolean => method !== 'GET' && method !== 'DELETE';

export interface CallOptions {
    signal?: AbortSignal;
}

export type Call<E extends Endpoint> =
    Record<string, never> extends z.input<E['input']>
        ? (input?: z.input<E['input']>, options?: CallOptions) => Promise<z.output<E['output']>>
        : (input: z.input<E['input']>, options?: CallOptions) => Promise<z.output<E['output']>>;

export type Calls<Group extends Record<string, Endpoint>> = {
    [Name in keyof Group]: Call<Group[Name]>;
};
