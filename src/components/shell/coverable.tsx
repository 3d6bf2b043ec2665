import {
  createContext,
  use,
  useEffect,
  useReducer,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { layout } from '../layout';

const AddCovers = createContext<(change: number) => void>(() => undefined);

/** Hides the screens from a screen reader while a sheet or a dialog covers them. */
export function Coverable({ children }: { children: ReactNode }) {
  const [covers, addCovers] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  return (
    <AddCovers value={addCovers}>
      <View aria-hidden={covers > 0} collapsable={false} style={layout.fill}>
        {children}
      </View>
    </AddCovers>
  );
}

export function useCoversScreen() {
  const addCovers = use(AddCovers);
  useEffect(() => {
    addCovers(1);
    return () => addCovers(-1);
  }, [addCovers]);
}
