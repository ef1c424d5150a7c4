import type { SearchResult } from '@gallery/api';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { showToast } from '@/components/ui/toast';
import type { AssetAction } from '@/lib/selection/types';
import { showInTimeline } from '@/lib/timeline/show-in-timeline';
import { isOne } from './more-like-this';
import { reasonOf } from './utils/labels';

/** Photos that others shared are not in Timeline. */
const showResultInTimeline: AssetAction = {
    label: 'Show in Timeline',
    icon: CalendarSearch,
    isOffered: (chosen) => isOne(chosen) && chosen.isOwn,
    run({ tiles: [tile], done }) {
        done();
        if (tile) showInTimeline(tile.id);
    },
};

const whyItMatched = (result: SearchResult): AssetAction => ({
    label: 'Why it matched',
    icon: CircleQuestionMark,
    isOffered: isOne,
    run({ tiles: [tile] }) {
        const hit = result.assets.find(({ id }) => id === tile?.id);
        if (hit) showToast(reasonOf(hit, result));
    },
});

export const resultActions = (result: SearchResult): AssetAction[] =>
    result.isDated ? [showResultInTimeline] : [showResultInTimeline, whyItMatched(result)];
