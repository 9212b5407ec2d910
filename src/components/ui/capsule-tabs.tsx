import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { View, XStack } from 'tamagui';

import { SHADOWS } from '@/constants/metrics';
import { useAppearance } from '@/hooks/use-colours';
import { useSize } from '@/hooks/use-size';

import type { ChoiceProps } from './chip-group';
import { Icon, type IconName } from './icon';
import { Label } from './label';
import { SlidingCapsule } from './sliding-capsule';
import { Touchable } from './touchable';

// VoiceOver calls them tabs only inside this role of its own.
const TAB_BAR_ROLE =
  Platform.OS === 'ios'
    ? ({ accessibilityRole: 'tabbar' } as const)
    : ({ role: 'tablist' } as const);

type CapsuleTabsProps<Tab> = ChoiceProps<Tab> & { iconOf: (tab: Tab) => IconName };

export function CapsuleTabs<Tab extends string>(props: CapsuleTabsProps<Tab>): ReactNode {
  const { label, options, value, nameOf, iconOf, onChange } = props;
  const [{ width }, measure] = useSize();
  const appearance = useAppearance();
  return (
    <View flex={1} borderRadius="$capsule" boxShadow={SHADOWS.floating}>
      <View
        flex={1}
        overflow="hidden"
        borderRadius="$capsule"
        borderWidth={1}
        borderColor="$hairline"
      >
        <BlurView tint={appearance} intensity={40} style={StyleSheet.absoluteFill} />
        <View flex={1} padding="$xs" backgroundColor="$frost">
          <XStack flex={1} {...TAB_BAR_ROLE} aria-label={label} onLayout={measure}>
            <SlidingCapsule
              index={options.indexOf(value)}
              width={width / options.length}
              tone="donTint"
            />
            {options.map((tab) => {
              const tone = tab === value ? 'don' : 'quiet';
              return (
                <Touchable
                  key={tab}
                  role="tab"
                  label={nameOf(tab)}
                  isOn={tab === value}
                  onPress={() => onChange(tab)}
                  style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}
                >
                  <Icon name={iconOf(tab)} size={22} tone={tone} />
                  <Label size="micro" tone={tone} bold={tab === value} numberOfLines={1}>
                    {nameOf(tab)}
                  </Label>
                </Touchable>
              );
            })}
          </XStack>
        </View>
      </View>
    </View>
  );
}
