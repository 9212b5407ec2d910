import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { View, XStack, YStack } from 'tamagui';

import { AlertText } from '@/components/ui/alert-text';
import { Chip } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { findVideoLink } from '@/lib/video/video-link';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { addVideo } from './links';

type LinkFieldProps = { text: string; setText: (text: string) => void };

export function LinkField({ text, setText }: LinkFieldProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector((state) => state.video.isOnline);
  const [refusedText, setRefusedText] = useState<string | null>(null);

  function add(): void {
    if (!isOnline) return;
    const address = findVideoLink(text);
    setRefusedText(address ? null : text);
    if (!address) return;
    setText('');
    Keyboard.dismiss();
    void dispatch(addVideo(address));
  }

  return (
    <YStack paddingHorizontal="$sm" paddingTop="$xs">
      <XStack gap="$sm">
        <View flex={1}>
          <TextField
            label={t('video.field')}
            value={text}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            submitBehavior="blurAndSubmit"
            onChangeText={setText}
            onSubmitEditing={add}
          />
        </View>
        <Chip label={t('video.add')} disabled={!isOnline} isTinted onPress={add} />
      </XStack>
      {(!isOnline || refusedText === text) && (
        <AlertText size="small" tone="don" marginLeft="$md">
          {t(isOnline ? 'video.notALink' : 'video.addOffline')}
        </AlertText>
      )}
    </YStack>
  );
}
