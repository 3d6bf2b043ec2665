import { Platform, type AccessibilityProps } from 'react-native';

/** React Native gives the tab role no trait on iOS, so there it is a button that says "tab". */
export function tabAccess(
  label: string,
  selected: boolean,
): AccessibilityProps {
  return Platform.OS === 'ios'
    ? {
        role: 'button',
        'aria-label': `${label}, tab`,
        'aria-selected': selected,
      }
    : { role: 'tab', 'aria-label': label, 'aria-selected': selected };
}
