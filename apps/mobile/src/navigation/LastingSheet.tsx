import { useEffect, type ComponentType } from 'react';
import { createStore, useStore } from 'zustand';

type SheetType = ComponentType<{ onClose: () => void }>;

const shown = createStore<{ Sheet?: SheetType }>(() => ({}));
const close = () => shown.setState({ Sheet: undefined });

/** Opens a sheet that outlasts its button, which is mounted anew whenever the layout changes. */
export const showLastingSheet = (Sheet: SheetType): void => shown.setState({ Sheet });

export function LastingSheet() {
  const { Sheet } = useStore(shown);
  useEffect(() => close, []);
  return Sheet && <Sheet onClose={close} />;
}
