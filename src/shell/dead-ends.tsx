import { router, useNavigationContainerRef, useRoute } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Chip } from '@/components/ui/chip';
import { Icon, type IconName } from '@/components/ui/icon';
import { Label } from '@/components/ui/label';

type DeadEndProps = { kind: 'notFound' | 'crashed'; icon: IconName; onBack: () => void };

function DeadEnd({ kind, icon, onBack }: DeadEndProps): ReactNode {
  const { t } = useTranslation();
  return (
    <YStack
      flex={1}
      alignItems="center"
      justifyContent="center"
      gap="$md"
      padding="$xl"
      backgroundColor="$page"
    >
      <Icon name={icon} size={56} tone="don" />
      <Label role="heading" size="heading" bold textAlign="center">
        {t(`deadEnd.${kind}.title`)}
      </Label>
      <Label tone="quiet" textAlign="center">
        {t(`deadEnd.${kind}.text`)}
      </Label>
      <Chip label={t('deadEnd.back')} isTinted onPress={onBack} />
    </YStack>
  );
}

export function NotFoundPage(): ReactNode {
  return <DeadEnd kind="notFound" icon="compass-outline" onBack={() => router.dismissTo('/')} />;
}

export function CrashPage(): ReactNode {
  const navigation = useNavigationContainerRef();
  const { name } = useRoute();
  // A plain retry would open the same screen, which may crash again. This starts with none open.
  const startAfresh = (): void => navigation.resetRoot({ routes: [{ name }] });
  return <DeadEnd kind="crashed" icon="bandage-outline" onBack={startAfresh} />;
}
