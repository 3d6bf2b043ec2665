import { DeadEnd } from '@/components/shell/dead-end';

export default function NotFoundRoute() {
  return (
    <DeadEnd
      title="There is nothing here"
      detail="That link does not lead to a page in Chewell."
    />
  );
}
