import type { Wiring } from '@/store';

import { noticeShown } from './slice';

export function wireNotices({ dispatch, drumKit, records }: Wiring): void {
  records.onProblem((problem) => dispatch(noticeShown({ message: problem })));
  drumKit.onFailure(() => dispatch(noticeShown({ message: 'audioFailed' })));
}
