import { clusterMarkers, endpoints, extentOf } from '@gallery/api';
import type { Context, Feature } from '../platform/context';
import { implement } from '../platform/http/implement';
import { followPositions } from './positions';

export function places({ db }: Context): Feature {
    const positionsOf = followPositions(db);
    return {
        routes: (app) =>
            implement(app, endpoints.places, {
                extent: async (filter, { user }) => extentOf(await positionsOf(user.id, filter)),
                markers: async (input, { user }) => ({
                    markers: clusterMarkers(await positionsOf(user.id, input), input),
                }),
            }),
    };
}
