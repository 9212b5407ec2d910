import { styled, XStack } from 'tamagui';

/** A row of chips that wraps where it must. */
export const ButtonRow = styled(XStack, { flexWrap: 'wrap', columnGap: '$xs' });
