import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Label, type LabelProps } from './label';

/** A message that a screen reader speaks as it appears. */
export function AlertText(props: LabelProps & { children: string }): ReactNode {
  const message = props.children;
  useEffect(() => void AccessibilityInfo.announceForAccessibility(message), [message]);
  return <Label role="alert" {...props} />;
}
