import { type Href, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CapsuleTabs } from '@/components/ui/capsule-tabs';
import type { IconName } from '@/components/ui/icon';
import { type Mode, MODES } from '@/features/playback/slice';
import { useAppSelector } from '@/store/hooks';

const TABS: Record<Mode, { icon: IconName; href: Href }> = {
  free: { icon: 'radio-button-on-outline', href: '/' },
  jiuchi: { icon: 'pulse-outline', href: '/jiuchi' },
  backing: { icon: 'musical-notes-outline', href: '/backing' },
  video: { icon: 'play-circle-outline', href: '/video' },
  loop: { icon: 'repeat-outline', href: '/loop' },
};

export function ModeTabs(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const currentMode = useAppSelector((state) => state.playback.mode);
  return (
    <CapsuleTabs
      label={t('modes.label')}
      options={MODES}
      value={currentMode}
      nameOf={(mode) => t(`modes.${mode}`)}
      iconOf={(mode) => TABS[mode].icon}
      onChange={(mode) => {
        if (mode !== currentMode) router.replace(TABS[mode].href);
      }}
    />
  );
}
