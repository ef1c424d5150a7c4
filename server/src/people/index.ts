import { endpoints } from '@gallery/api';
import type { Context, Feature } from '../platform/context';
import { implement } from '../platform/http/implement';
import { editPerson, mergePeople } from './edits';
import { getPerson, listPeople } from './queries';

export function people({ db }: Context): Feature {
    return {
        routes: (app) =>
            implement(app, endpoints.people, {
                list: async ({ withHidden }, { user }) => ({
                    people: await listPeople(db.read, user.id, withHidden),
                    isLooking: false,
                    notice: null,
                }),
                get: ({ id }, { user }) => getPerson(db.read, user.id, id),
                edit: (edit, { user }) => db.write((tx) => editPerson(tx, user.id, edit)),
                merge: ({ id, otherId }, { user }) =>
                    db.write((tx) => mergePeople(tx, user.id, id, otherId)),
            }),
    };
}
