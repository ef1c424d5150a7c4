import { today } from '@/components/media/model/labels';
import { counted } from '@/utils/format';

/** `1 year ago`, `7 years ago` */
export const memoryTitle = (day: string): string =>
    `${counted(Number.parseInt(today(), 10) - Number.parseInt(day, 10), 'year')} ago`;
