import { SearchDrawing } from '../drawings/table-drawings';
import { Page } from '../page';
import { PicturedMessage } from '../pictured-message';
import type { PillButtonProps } from '../pill-button';

interface TroublePageProps {
  title: string;
  detail: string;
  action: PillButtonProps;
}

/** A whole screen that says what went wrong, with one way on. */
export function TroublePage(message: TroublePageProps) {
  return (
    <Page>
      <PicturedMessage drawing={SearchDrawing} {...message} />
    </Page>
  );
}
