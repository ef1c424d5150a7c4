import {
    AVCOL_PRI_BT2020,
    AVCOL_PRI_SMPTE431,
    AVCOL_PRI_SMPTE432,
    AVCOL_SPC_UNSPECIFIED,
    AVCOL_TRC_ARIB_STD_B67,
    AVCOL_TRC_SMPTE2084,
} from 'node-av/constants';
import type { Frame } from 'node-av/lib';
import type { Size } from '../pictures/geometry';

const HDR_TRANSFERS: number[] = [AVCOL_TRC_SMPTE2084, AVCOL_TRC_ARIB_STD_B67];
const WIDE_PRIMARIES: number[] = [AVCOL_PRI_BT2020, AVCOL_PRI_SMPTE431, AVCOL_PRI_SMPTE432];

export const isHdr = ({ colorTrc }: { colorTrc: number }): boolean =>
    HDR_TRANSFERS.includes(colorTrc);

/** Filters that shrink a frame and leave it in normal range and sRGB's gamut, as planar RGB. */
function narrowing(frame: Frame, scale: string): string[] {
    const source = `pin=${frame.colorPrimaries}:tin=${frame.colorTrc}`;
    if (isHdr(frame)) {
        // HDR's diffuse white is 203 nits. Only what comes near it or above it is pressed together.
        return [
            ...[scale, 'format=gbrp16', `zscale=${source}:t=linear:npl=203:p=bt709`],
            ...['format=gbrpf32', 'tonemap=mobius:param=0.6:peak=5:desat=0'],
            ...['zscale=t=iec61966-2-1', 'format=gbrp'],
        ];
    }
    const gamut = `zscale=pin=${frame.colorPrimaries}:tin=iec61966-2-1:p=bt709:t=iec61966-2-1`;
    return [scale, 'format=gbrp', gamut, 'format=gbrp'];
}

/**
 * Filters that bring a frame to a size, and to colours that look right when shown as sRGB.
 * Players take HD video that names no matrix to be BT.709, and so does this.
 */
export function toPlainColor(frame: Frame, { width, height }: Size, flags: string): string[] {
    const isUnnamedHd = frame.colorSpace === AVCOL_SPC_UNSPECIFIED && frame.height >= 720;
    const scale = `scale=${width}:${height}:flags=${flags}${isUnnamedHd ? ':in_color_matrix=bt709' : ''}`;
    return isHdr(frame) || WIDE_PRIMARIES.includes(frame.colorPrimaries)
        ? narrowing(frame, scale)
        : [scale];
}
