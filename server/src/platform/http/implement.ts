import { type Endpoint, errorBody, pathFields, sendsBody } from '@gallery/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { App, SignedInUser } from './app';

export interface Call {
    user: SignedInUser;
    request: FastifyRequest;
    reply: FastifyReply;
}

export type Handlers<Group extends Record<string, Endpoint>> = {
    [Name in keyof Group]: (
        input: z.output<Group[Name]['input']>,
        call: Call
    ) => Promise<z.output<Group[Name]['output']>>;
};

/** A query holds only text, so any other value is written there as JSON. */
const fromQuery = (field: z.ZodType): z.ZodType =>
    z.preprocess((text) => {
        if (typeof text !== 'string' || field.safeParse(text).success) return text;
        try {
            return JSON.parse(text);
        } catch {
            return text;
        }
    }, field);

function inputSchemas({ method, path, input }: Endpoint): Record<string, z.ZodType> {
    const inPath = pathFields(path);
    const fields = Object.entries(input.shape) as [string, z.ZodType][];
    const params = fields.filter(([name]) => inPath.includes(name));
    const rest = fields.filter(([name]) => !inPath.includes(name));
    const parts: Record<string, [string, z.ZodType][]> = sendsBody(method)
        ? { params, body: rest }
        : { params, querystring: rest.map(([name, field]) => [name, fromQuery(field)]) };
    return Object.fromEntries(
        Object.entries(parts)
            .filter(([, part]) => part.length > 0)
            .map(([name, part]) => [name, z.object(Object.fromEntries(part))])
    );
}

/** Serves a group of the contract's endpoints. The compiler sees to it that none is left out. */
export function implement<Group extends Record<string, Endpoint>>(
    app: App,
    group: Group,
    handlers: Handlers<Group>
): void {
    for (const [name, endpoint] of Object.entries(group)) {
        const handle = handlers[name] as (input: object, call: Call) => Promise<unknown>;
        const { method, path, summary, caller, status, output } = endpoint;
        const schemas = inputSchemas(endpoint);
        app.route({
            method,
            url: path,
            config: { caller },
            schema: {
                summary,
                ...(caller === 'anyone' && { security: [] }),
                ...schemas,
                response: { [status]: status === 204 ? z.null() : output, '4xx': errorBody },
            },
            async handler(request, reply) {
                const input = {
                    ...(schemas.querystring && (request.query as object)),
                    ...(schemas.body && (request.body as object)),
                    ...(request.params as object),
                };
                reply.code(status).header('cache-control', 'no-store');
                return reply.send(await handle(input, { user: request.user, request, reply }));
            },
        });
    }
}
