import { useNavigation } from 'expo-router';
import {
  usePreventRemove,
  type NavigationAction,
} from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useGoBack } from '@/hooks/navigation';
import { Question } from './question';

interface FormExitProps {
  unsaved: boolean;
  finished: boolean;
}

/** Leaves a form's screen once it is finished, and asks before typing is lost. */
export function FormExit({ unsaved, finished }: FormExitProps) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved && !finished, ({ data }) => {
    Keyboard.dismiss();
    setHeldExit(data.action);
  });

  useEffect(() => {
    if (finished) goBack();
  }, [finished, goBack]);

  if (!heldExit) return null;
  return (
    <Question
      title="Leave without saving?"
      detail="What you changed on this screen will not be kept."
      yes="Leave"
      no="Keep editing"
      destructive
      onYes={() => {
        setHeldExit(null);
        navigation.dispatch(heldExit);
      }}
      onNo={() => setHeldExit(null)}
    />
  );
}
