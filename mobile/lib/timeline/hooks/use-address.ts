import { type NavigationProp, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { type Grid, useGrid, useScene } from '@/components/media/control/grid';
import { showError, showToast } from '@/components/ui/toast';
import { api } from '@/services/api';
import { isOffline } from '@/utils/errors';
import { type Address, addressOf, isSamePlace, positionOf, zoomOf } from '../address';

export type TimelineNavigation = NavigationProp<{ Timeline: Address }, 'Timeline'>;

const POINTING_MS = 2500;

/** A new address draws every navigator again. The grid, which has just come to rest, goes first. */
const WRITING_MS = 100;

export function goToAddress(grid: Grid, address: Address): void {
    const position = positionOf(address);
    grid.zooming.to(zoomOf(address));
    if (position) grid.moving.toPosition(position);
    else grid.viewport.leap(0);
}

async function pointOut(grid: Grid, id: string): Promise<void> {
    const { scene, zooming, moving } = grid;
    if (scene.getState().layout.outline.level !== 'days') zooming.to('medium');
    try {
        const photo = await scene.getState().list.locate(id);
        moving.centrePhoto(photo);
        scene.setState({ focus: photo });
        setTimeout(() => {
            if (scene.getState().focus === photo) scene.setState({ focus: undefined });
        }, POINTING_MS);
    } catch (error) {
        if (isOffline(error)) throw error;
        // It is someone else's, or in the trash. Its day is still worth seeing.
        const { takenAt } = await api.assets.get({ id });
        await moving.toPeriod(takenAt.slice(0, 10));
        showToast('That photo is not in your library. This is its date.');
    }
}

/** Writes the grid's place into the route's parameters, and follows them when they are changed. */
export function useAddress(address: Address): void {
    const grid = useGrid();
    const navigation = useNavigation<TimelineNavigation>();
    const isFocused = useIsFocused();
    const isCurrent = useScene((scene) => scene.isCurrent);
    const written = useRef(address);
    const { date, skip, zoom, photo } = address;

    const write = useEffectEvent(() => {
        const next = addressOf(grid.moving.position(), grid.scene.getState().zoom);
        if (!grid.scene.getState().isCurrent || isSamePlace(next, written.current)) return;
        written.current = next;
        navigation.setParams(next);
    });
    useEffect(() => {
        if (!isFocused) return;
        if (grid.sight.getState().isResting) write();
        let timer: ReturnType<typeof setTimeout> | undefined;
        const stop = grid.sight.subscribe(({ isResting }, before) => {
            if (isResting === before.isResting) return;
            clearTimeout(timer);
            if (isResting) timer = setTimeout(() => write(), WRITING_MS);
        });
        return () => {
            stop();
            clearTimeout(timer);
        };
    }, [grid, isFocused]);

    useEffect(() => {
        const asked = { date, skip, zoom };
        const isMoved = !isSamePlace(asked, written.current);
        written.current = asked;
        // A list that is still to come is taken to the address as it is shown.
        if (!isCurrent || !grid.scene.getState().isCurrent) return;
        if (photo) {
            navigation.setParams({ photo: undefined });
            pointOut(grid, photo).catch(showError);
        } else if (isMoved) goToAddress(grid, asked);
    }, [grid, navigation, isCurrent, date, skip, zoom, photo]);
}
