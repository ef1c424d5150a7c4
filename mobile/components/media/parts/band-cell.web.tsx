import {
    type CSSProperties,
    type ReactElement,
    type ReactNode,
    type Ref,
    useImperativeHandle,
} from 'react';
import { BAND } from '../model/window';

interface Props {
    ref: Ref<Pick<Element, 'clientWidth' | 'clientHeight'>>;
    style: CSSProperties;
    children: ReactNode;
}

/**
 * FlashList measures its cells at each drawing. On a screen that another one hides they measure 0,
 * after which it would draw all of them at once. So a cell answers with the size it always has.
 */
export function BandCell({ ref, style, children }: Props): ReactElement {
    const { top, width } = style;
    useImperativeHandle(ref, () => ({ clientWidth: Number(width), clientHeight: BAND }), [width]);
    return (
        <div className="pointer-events-none absolute" style={{ top, width }}>
            {children}
        </div>
    );
}
