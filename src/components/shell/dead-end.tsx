import { useGoBack } from '@/hooks/navigation';
import { TroublePage } from './trouble-page';

interface DeadEndProps {
  title: string;
  detail: string;
}

/** A screen that has nothing to show: says why, and leads back. */
export function DeadEnd({ title, detail }: DeadEndProps) {
  const goBack = useGoBack();
  return (
    <TroublePage
      title={title}
      detail={detail}
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}
