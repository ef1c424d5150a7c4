import { FACE_DIMENSIONS } from '../../models/faces/embedding';
import { Shelf } from './shelf';

export interface Face {
    id: string;
    assetId: string;
    clarity: number;
    vector: Float32Array;
}

/**
 * A face with a group is settled. One with only a person is on that person's fringe: it is shown
 * as theirs, but attracts no other faces, and can still go to someone nearer. The rest are loose.
 */
export interface Placing {
    personId: string | null;
    groupId: string | null;
}

export const LOOSE: Placing = { personId: null, groupId: null };

export interface Group {
    id: string;
    personId: string;
    /** The photo of each of its faces. A group has one face in a photo at most. */
    assetIds: Set<string>;
    sum: Float64Array;
}

export type SingleFace = Omit<Face, 'vector'> & Placing;

/** A group's mean is unsure until it has this many faces, so those may yet be given to another. */
export const EARLY_FACES = 12;

export const meanOf = ({ sum, assetIds }: Group): Float32Array =>
    new Float32Array(sum.map((value) => value / assetIds.size));

/**
 * One owner's faces. A group is held as the mean of its vectors, which gives a face's mean distance
 * to all of them in one step. Of its faces, only the early ones are also held singly.
 */
export class FaceIndex {
    readonly loose = new Shelf<SingleFace>();
    readonly fringe = new Shelf<SingleFace>();
    readonly early = new Shelf<SingleFace>();
    readonly groups = new Map<string, Group>();
    private readonly knownMeans = new Shelf<Group>();
    private readonly changed = new Set<Group>();

    /** Worked out when asked for, and not at each of the many faces that are loaded. */
    get means(): Shelf<Group> {
        for (const group of this.changed) this.knownMeans.put(group, meanOf(group));
        this.changed.clear();
        return this.knownMeans;
    }

    /** Putting a settled face again only updates its group's person. */
    put(face: Face, { personId, groupId }: Placing, from?: Placing): void {
        const { id, assetId, clarity, vector } = face;
        const single = { id, assetId, clarity, personId, groupId };
        const early = this.early.get(id);
        this.remove(face, from ?? early ?? LOOSE);
        if (!personId || !groupId) {
            (personId ? this.fringe : this.loose).put(single, vector);
            return;
        }
        const group = this.groups.get(groupId) ?? {
            id: groupId,
            personId,
            assetIds: new Set<string>(),
            sum: new Float64Array(FACE_DIMENSIONS),
        };
        group.personId = personId;
        if (group.assetIds.has(assetId)) return;
        group.assetIds.add(assetId);
        if (early || group.assetIds.size <= EARLY_FACES) this.early.put(single, vector);
        this.tally(group, vector, 1);
    }

    remove(face: Face, { groupId }: Placing): void {
        for (const shelf of [this.loose, this.fringe, this.early]) shelf.remove(face.id);
        const group = groupId ? this.groups.get(groupId) : undefined;
        if (group?.assetIds.delete(face.assetId)) this.tally(group, face.vector, -1);
    }

    private tally(group: Group, vector: Float32Array, sign: 1 | -1): void {
        for (let at = 0; at < FACE_DIMENSIONS; at++) {
            (group.sum[at] as number) += sign * (vector[at] as number);
        }
        if (group.assetIds.size > 0) {
            this.groups.set(group.id, group);
            this.changed.add(group);
        } else {
            this.groups.delete(group.id);
            this.changed.delete(group);
            this.knownMeans.remove(group.id);
        }
    }
}
