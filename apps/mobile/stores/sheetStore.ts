import { create } from 'zustand';

interface SheetState {
  /** The presented sheets, outermost first. */
  sheetIds: string[];
}

export const useSheetStore = create<SheetState>(() => ({ sheetIds: [] }));

export function selectTopSheetId(state: SheetState): string | null {
  return state.sheetIds.at(-1) ?? null;
}

/** Does nothing unless `parentId` is the top sheet, or null with no sheet presented. */
export function pushSheet(id: string, parentId: string | null): void {
  useSheetStore.setState((state) =>
    selectTopSheetId(state) === parentId ? { sheetIds: [...state.sheetIds, id] } : state,
  );
}

export function removeSheet(id: string): void {
  useSheetStore.setState((state) => ({ sheetIds: state.sheetIds.filter((sheetId) => sheetId !== id) }));
}
