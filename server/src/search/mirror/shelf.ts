import { DAY_MS } from '@gallery/api';
import type { AssetRow } from '../../platform/database/tables/assets';
import { Column, Numbering } from '../column';
import { Vectors } from '../vectors';
import { WordIndex } from './word-index';

export const MIRRORED = [
    'status',
    'deletedAt',
    'day',
    'takenAt',
    'type',
    'isFavorite',
    'isScreenshot',
    'isLive',
    'latitude',
    'city',
    'region',
    'country',
    'description',
    'originalFileName',
    'make',
    'model',
] as const;
export type MirroredAsset = Pick<AssetRow, 'id' | 'ownerId' | (typeof MIRRORED)[number]>;

/** What a filter asks of an asset, its day and its people aside. Many assets share one. */
export type Traits = Pick<
    AssetRow,
    'ownerId' | 'type' | 'isFavorite' | 'isScreenshot' | 'isLive' | 'city' | 'region' | 'country'
> & { isLocated: boolean };

/** Many models repeat their make: "Canon", "Canon EOS R6". */
export const cameraOf = ({ make, model }: Pick<AssetRow, 'make' | 'model'>): string =>
    (make && model?.toLowerCase().startsWith(make.toLowerCase())
        ? model
        : `${make ?? ''} ${model ?? ''}`
    ).trim();

/** All that search keeps in memory. Each asset has a slot, which is its place in every column. */
export class Shelf {
    readonly ids = new Numbering<string>();
    readonly traits = new Numbering<Traits>();
    readonly days = new Numbering<number>();
    /** 0 for an asset that is not listed. */
    readonly traitsOfSlot = new Column();
    readonly dayOfSlot = new Column();
    /** Milliseconds since that day began. */
    readonly timeOfSlot = new Column();
    readonly vectors = new Vectors();
    readonly words = {
        description: new WordIndex(),
        fileName: new WordIndex(),
        camera: new WordIndex(),
        text: new WordIndex(),
    };

    slotOf(id: string): number {
        return this.ids.add(id, id);
    }

    idAt(slot: number): string {
        return this.ids.values[slot] as string;
    }

    put(asset: MirroredAsset): void {
        const slot = this.slotOf(asset.id);
        const { ownerId, type, isFavorite, isScreenshot, isLive, city, region, country } = asset;
        const isLocated = asset.latitude !== null;
        const traits = {
            ownerId,
            type,
            isFavorite,
            isScreenshot,
            isLive,
            isLocated,
            city,
            region,
            country,
        };
        const isListed = asset.status === 'ready' && asset.deletedAt === null;
        const key = `${ownerId}${type}${isFavorite}${isScreenshot}${isLive}${isLocated}${city}\0${region}\0${country}`;
        this.traitsOfSlot.set(slot, isListed ? this.traits.add(key, traits) : 0);
        this.dayOfSlot.set(slot, this.days.add(asset.day, asset.day));
        this.timeOfSlot.set(slot, asset.takenAt - Math.floor(asset.takenAt / DAY_MS) * DAY_MS);
        this.words.description.set(slot, asset.description);
        this.words.fileName.set(slot, asset.originalFileName);
        this.words.camera.set(slot, cameraOf(asset));
    }

    remove(id: string): void {
        this.traitsOfSlot.set(this.ids.find(id), 0);
    }
}
