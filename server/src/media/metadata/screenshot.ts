import type { Facts } from './facts';

/** What phones and computers call a screenshot, in the languages that most people set. */
const NAMES = new RegExp(
    [
        ...['screen ?shot', 'screen_shot', 'screencap', 'cleanshot', 'bildschirmfoto', 'schermata'],
        ...['capture d.[eé]cran', 'captura de (pantalla|tela|ecr)', 'scherm.?afbeelding'],
        ...['sk[äæ]rm(avbild|bild|billede)', 'skjermbilde', 'zrzut ekranu', 'ekran resmi'],
        ...['снимок экрана', 'скриншот', 'スクリーンショット', '스크린샷', '截屏', '截图', '截圖'],
    ].join('|'),
    'iu'
);

/** The widths of phones' screens, in pixels. */
const PHONE_WIDTHS = [
    640, 720, 750, 828, 1080, 1125, 1170, 1179, 1206, 1242, 1284, 1290, 1320, 1440,
];

function fitsPhoneScreen({ pngSize }: Facts): boolean {
    if (!pngSize) return false;
    const tallness = pngSize.height / pngSize.width;
    return PHONE_WIDTHS.includes(pngSize.width) && tallness > 1.7 && tallness < 2.4;
}

export const isScreenshot = (fileName: string, facts: Facts): boolean =>
    facts.isMarkedScreenshot ||
    NAMES.test(fileName.normalize()) ||
    (!facts.make && fitsPhoneScreen(facts));
