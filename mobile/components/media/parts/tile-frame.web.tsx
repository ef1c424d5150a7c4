import { type MouseEvent, type ReactElement, useEffect, useRef, useState } from 'react';
import { FocusRing } from './tile-badges';
import type { TileFrameProps } from './tile-frame-props';

const FRAME =
    'pointer-events-auto absolute cursor-pointer overflow-hidden bg-line outline-none [contain:strict] active:opacity-80';

/** The corner in which a mouse finds the tick. */
const CORNER = 44;

const TICK = 'absolute right-2 top-2 h-6 w-6 rounded-full border-2 border-white fill-none p-[3px]';

function ChoiceVeil({ isChosen }: { isChosen: boolean }): ReactElement {
    return (
        <div className={`pointer-events-none absolute inset-0 ${isChosen ? 'bg-white/30' : ''}`}>
            <svg
                aria-hidden="true"
                viewBox="0 0 24 24"
                strokeWidth={3.5}
                strokeLinecap="round"
                strokeLinejoin="round"
                className={`${TICK} ${isChosen ? 'bg-action-fill stroke-white' : 'bg-black/20'}`}
            >
                <path d="M20 6 9 17l-5-5" />
            </svg>
        </div>
    );
}

/** Plain elements, since a Pressable for each of a hundred tiles would not fit in a frame. */
export function TileFrame(props: TileFrameProps): ReactElement {
    const { grid, cell, isPhoto, isChosen, isFocused } = props;
    const element = useRef<HTMLButtonElement>(null);
    const isByMouse = useRef(false);
    const [isHovered, setIsHovered] = useState(false);
    useEffect(() => {
        if (isFocused) element.current?.focus({ preventScroll: true });
    }, [isFocused]);

    function click(event: MouseEvent): void {
        const { right, top } = event.currentTarget.getBoundingClientRect();
        const isOnTick =
            isByMouse.current && event.clientX > right - CORNER && event.clientY < top + CORNER;
        grid.scene.setState({ focus: undefined });
        if (isPhoto && event.shiftKey) grid.choosing.extend(cell);
        else if (isPhoto && (isOnTick || event.ctrlKey || event.metaKey))
            grid.choosing.toggle(cell);
        else grid.press(cell);
    }

    return (
        <button
            ref={element}
            type="button"
            tabIndex={-1}
            data-cell={cell}
            data-testid={props.id && `tile-${props.id}`}
            aria-label={props.label}
            {...(isChosen !== undefined && { role: 'checkbox', 'aria-checked': isChosen })}
            onClick={click}
            onPointerMove={({ pointerType }) => setIsHovered(pointerType === 'mouse')}
            onPointerDown={({ pointerType }) => {
                isByMouse.current = pointerType === 'mouse';
            }}
            onPointerLeave={() => setIsHovered(false)}
            className={isPhoto ? FRAME : `${FRAME} rounded-[10px] text-left`}
            style={props.style}
        >
            {props.children}
            {isPhoto && (isHovered || isChosen !== undefined) && (
                <ChoiceVeil isChosen={isChosen ?? false} />
            )}
            {isFocused && <FocusRing />}
        </button>
    );
}
