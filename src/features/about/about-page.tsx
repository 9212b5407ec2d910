import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { YStack } from 'tamagui';

import { Section } from '@/components/ui/group';
import { Label } from '@/components/ui/label';
import { Page } from '@/components/ui/page';
import { RADII } from '@/constants/metrics';

const TOPICS = ['privacy', 'video', 'sounds', 'licences'] as const;
const ICON = { width: 88, height: 88, borderRadius: RADII.group };

export function AboutPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('about.title')}>
      <ScrollView>
        <YStack alignItems="center" paddingTop="$md">
          <Image source={require('@/assets/images/icon.png')} style={ICON} aria-hidden />
          <Label size="title" bold marginTop="$sm">
            {t('about.appName')}
          </Label>
          <Label>{t('about.subtitle')}</Label>
          <Label size="small" tone="quiet">
            {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
          </Label>
        </YStack>
        {TOPICS.map((topic) => (
          <Section key={topic} title={t(`about.${topic}.title`)}>
            <Label>{t(`about.${topic}.text`)}</Label>
          </Section>
        ))}
      </ScrollView>
    </Page>
  );
}
