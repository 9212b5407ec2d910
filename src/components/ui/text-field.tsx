import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { TextInput } from 'react-native';

import { FONT_FAMILIES, FONT_SIZES } from '@/constants/fonts';
import { RADII, SPACE, TOUCH_TARGET } from '@/constants/metrics';
import { useColours } from '@/hooks/use-colours';

export function TextField({ label, ...inputProps }: TextInputProps & { label: string }): ReactNode {
  const { don, ink, quiet, well } = useColours();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={quiet}
      cursorColor={don}
      returnKeyType="done"
      submitBehavior="submit"
      style={{
        minHeight: TOUCH_TARGET,
        paddingHorizontal: SPACE.md,
        paddingVertical: 0,
        borderRadius: RADII.capsule,
        backgroundColor: well,
        color: ink,
        fontFamily: FONT_FAMILIES.medium,
        fontSize: FONT_SIZES.body,
      }}
      {...inputProps}
    />
  );
}
