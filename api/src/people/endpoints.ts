import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, userText } from '../fields';

export const personName = z.string().trim().pipe(userText(100));

export const person = z.object({
    id,
    /** Empty until the user gives one. */
    name: z.string(),
    isHidden: z.boolean(),
    /** The face that stands for the person: see `facePath`. */
    coverFaceId: id,
    photoCount: z.int(),
});
export type Person = z.infer<typeof person>;

/** A square picture of one face, for whoever may open its photo. */
export const facePath = (faceId: string): string => `/api/faces/${faceId}/thumbnail`;

export const peopleEndpoints = {
    list: endpoint('GET /api/people', {
        summary: 'List the people in your library: named ones first, then by number of photos',
        input: z.object({ withHidden: z.boolean().default(false) }),
        output: z.object({
            people: z.array(person),
            /** Whether photos are still waiting for the face jobs. */
            isLooking: z.boolean(),
            /** Why no faces are being found just now. */
            notice: z.string().nullable(),
        }),
    }),
    get: endpoint('GET /api/people/:id', {
        summary: 'Describe one of your people. Their photos are the filter `people: [[id]]`',
        input: z.object({ id }),
        output: person,
    }),
    edit: endpoint('PATCH /api/people/:id', {
        summary: 'Rename, hide or show one of your people',
        input: z.object({ id, name: personName.optional(), isHidden: z.boolean().optional() }),
        output: person,
    }),
    merge: endpoint('POST /api/people/:id/merge', {
        summary: "Move all of another person's faces to this one, who is kept",
        input: z.object({ id, otherId: id }),
        output: person,
    }),
};
