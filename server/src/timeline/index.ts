import { endpoints, toTileColumns } from '@gallery/api';
import type { Context, Feature } from '../platform/context';
import { implement } from '../platform/http/implement';
import { countDays, libraryVersionOf, listTiles, locateAsset } from './queries';

export function timeline({ db }: Context): Feature {
    return {
        routes: (app) =>
            implement(app, endpoints.timeline, {
                days: ({ filter }, { user }) => countDays(db, user.id, filter),
                page: async (page, { user }) => toTileColumns(await listTiles(db, user.id, page)),
                locate: ({ id, filter }, { user }) => locateAsset(db.scan, user.id, filter, id),
                version: async (_, { user }) => ({
                    version: await libraryVersionOf(db.read, user.id),
                }),
            }),
    };
}
