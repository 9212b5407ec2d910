import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { WIDEST_PAGE } from '@/constants/metrics';
import { useFrame } from '@/hooks/use-frame';
import { useGoBack } from '@/hooks/use-go-back';

import { IconButton } from './icon-button';
import { Label } from './label';

type PageProps = { title: string; action?: ReactNode; children: ReactNode };

/** A screen other than the drum's: a title with a back button, over content that fills the rest. */
export function Page({ title, action, children }: PageProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { margins } = useFrame();
  return (
    <YStack
      flex={1}
      alignItems="center"
      backgroundColor="$page"
      paddingLeft={margins.left}
      paddingRight={margins.right}
      paddingTop={margins.top}
      paddingBottom={margins.bottom}
    >
      <YStack flex={1} width="100%" maxWidth={WIDEST_PAGE} gap="$sm">
        <XStack alignItems="center" gap="$sm">
          <IconButton
            icon="chevron-back"
            ground="frost"
            label={t('common.back')}
            onPress={goBack}
          />
          <Label role="heading" size="title" bold flex={1}>
            {title}
          </Label>
          {action}
        </XStack>
        {children}
      </YStack>
    </YStack>
  );
}
