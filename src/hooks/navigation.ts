import { router, useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useServices } from './use-stores';

export function goToMeasure() {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

/** Leaves this screen once, however often it is called. */
export function useGoBack() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }, [navigation]);
}

/** Gives Android's back button to `onPress`, unless that is null. */
export function useBackButton(onPress: (() => void) | null) {
  const { onBackButton } = useServices();
  useEffect(
    () => (onPress ? onBackButton(onPress) : undefined),
    [onBackButton, onPress],
  );
}
