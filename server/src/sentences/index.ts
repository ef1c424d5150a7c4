import { endpoints } from '@gallery/api';
import type { Context, Feature } from '../platform/context';
import { implement } from '../platform/http/implement';
import { readSentence } from './read';

export function sentences({ db }: Context): Feature {
    return {
        routes: (app) =>
            implement(app, endpoints.sentences, {
                read: (sentence, { user }) => readSentence(db, user.id, sentence),
            }),
    };
}
