import type { Wiring } from '@/store';

import { noticeShown } from './slice';
import { writesTried } from './unstored-slice';

export function wireNotices({ dispatch, drumKit, records }: Wiring): void {
  drumKit.onFailure(() => dispatch(noticeShown({ message: 'audioFailed' })));
  records.onUnreadable(() => dispatch(noticeShown({ message: 'unreadable' })));
  records.onWritesTried((outcome) => {
    dispatch(writesTried(outcome));
    if (outcome.haveFailed) dispatch(noticeShown({ message: 'writeFailed' }));
  });
}
