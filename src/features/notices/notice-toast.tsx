import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Toast } from '@/components/ui/toast';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { noticeExpired } from './slice';

const SHOWN_MS = 4000;

export function NoticeToast(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.notice);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => dispatch(noticeExpired()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, dispatch]);

  return notice && <Toast message={t(`notices.${notice.message}`, { name: notice.name ?? '' })} />;
}
