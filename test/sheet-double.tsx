import { useImperativeHandle, useState } from 'react';
import { Portal } from 'react-native-paper';

/** Like the real sheet, and unlike the library's mock, it shows only once presented, above the screens. */
export function SheetDouble({ ref, children }) {
  const [presented, setPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setPresented(true) }));
  return presented ? <Portal>{children}</Portal> : null;
}
