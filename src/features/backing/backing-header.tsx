import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { AlertText } from '@/components/ui/alert-text';
import { Chip } from '@/components/ui/chip';
import { Label } from '@/components/ui/label';
import { Spinner } from '@/components/ui/spinner';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { importSong } from './library';

export function BackingHeader(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCopying = useAppSelector((state) => state.backing.importStage === 'copying');
  return (
    <XStack minHeight="$touch" alignItems="center" gap="$sm" paddingHorizontal="$sm">
      <Label role="heading" bold flex={1}>
        {t('backing.title')}
      </Label>
      {isCopying ? (
        <>
          <Spinner />
          <AlertText size="small" tone="quiet">
            {t('backing.importing')}
          </AlertText>
        </>
      ) : (
        <Chip
          icon="add"
          label={t('backing.import')}
          isTinted
          onPress={() => dispatch(importSong())}
        />
      )}
    </XStack>
  );
}
