import { type AccessibilityRole, Platform } from 'react-native';

/** Has VoiceOver pass touches straight through. Android throws on that role. */
export const INSTRUMENT_ROLE = (
  Platform.OS === 'ios' ? 'allowsDirectInteraction' : 'button'
) as AccessibilityRole;
