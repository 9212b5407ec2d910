import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColourName } from '@/constants/colours';
import { useColours } from '@/hooks/use-colours';

export function Spinner({ tone = 'quiet' }: { tone?: ColourName }): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator color={useColours()[tone]} aria-label={t('common.preparing')} />;
}
