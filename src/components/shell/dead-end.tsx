import { useGoBack } from '@/hooks/navigation';
import { SearchDrawing } from '../drawings/table-drawings';
import { Page } from '../page';
import { PicturedMessage } from '../pictured-message';

interface DeadEndProps {
  title: string;
  detail: string;
}

/** A screen that has nothing to show: says why, and leads back. */
export function DeadEnd({ title, detail }: DeadEndProps) {
  const goBack = useGoBack();
  return (
    <Page>
      <PicturedMessage
        drawing={SearchDrawing}
        title={title}
        detail={detail}
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Page>
  );
}
