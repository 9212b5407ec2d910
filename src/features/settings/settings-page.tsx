import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native-gesture-handler';
import { View } from 'tamagui';

import { Section } from '@/components/ui/group';
import { PageRow } from '@/components/ui/menu-row';
import { Page } from '@/components/ui/page';
import { Segments } from '@/components/ui/segments';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { AutoHideSwitch } from './auto-hide-switch';
import { LANGUAGE_CHOICES, settingsChanged } from './slice';

export function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { language, calibrationMs: ms } = useAppSelector((state) => state.settings);
  return (
    <Page title={t('settings.title')}>
      <ScrollView>
        <Section title={t('settings.language')}>
          <Segments
            label={t('settings.language')}
            options={LANGUAGE_CHOICES}
            value={language}
            nameOf={(choice) => t(`settings.languages.${choice}`)}
            onChange={(choice) => dispatch(settingsChanged({ language: choice }))}
          />
        </Section>
        <Section title={t('settings.playing')}>
          <AutoHideSwitch />
          <View height={1} backgroundColor="$well" />
          <PageRow
            icon="timer-outline"
            label={t('calibration.title')}
            detail={ms === null ? t('calibration.notSet') : t('calibration.ms', { ms })}
            onPress={() => router.navigate('/calibration')}
          />
        </Section>
        <Section title={t('about.appName')}>
          <PageRow
            icon="information-circle-outline"
            label={t('about.title')}
            onPress={() => router.navigate('/about')}
          />
        </Section>
      </ScrollView>
    </Page>
  );
}
