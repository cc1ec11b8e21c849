import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export const SHEET_ANIMATION_MS = 180;

export interface SheetEntry {
  id: number;
  content: ReactNode;
  isClosing: boolean;
  close: () => void;
}

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface OverlayState {
  sheets: SheetEntry[];
  toast: Toast | null;
}

/**
 * Sheets and toasts render in `OverlayHost`, above the navigator, and not in native modals:
 * iOS fails to present a modal while another is closing, and a modal would cover the toast.
 */
export const useOverlayStore = create<OverlayState>(() => ({ sheets: [], toast: null }));

let nextSheetId = 0;

function updateSheets(update: (sheets: SheetEntry[]) => SheetEntry[]): void {
  useOverlayStore.setState(({ sheets }) => ({ sheets: update(sheets) }));
}

/**
 * Opens a bottom sheet above any open ones. `render` runs once and returns a component that renders
 * `<Sheet>` and holds its own state. Resolves when the sheet closes, to the value passed to `close`,
 * or to undefined when the user dismisses it.
 */
export function openSheet<Result = void>(
  render: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  const id = nextSheetId++;
  return new Promise((resolve) => {
    const close = (result?: Result): void => {
      Keyboard.dismiss();
      updateSheets((sheets) =>
        sheets.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)),
      );
      setTimeout(
        () => updateSheets((sheets) => sheets.filter((sheet) => sheet.id !== id)),
        SHEET_ANIMATION_MS,
      );
      resolve(result);
    };
    Keyboard.dismiss();
    hideToast();
    updateSheets((sheets) => [...sheets, { id, content: render(close), isClosing: false, close }]);
  });
}

export function selectTopSheet({ sheets }: OverlayState): SheetEntry | undefined {
  return sheets.findLast((sheet) => !sheet.isClosing);
}

/** Replaces any visible toast. */
export function showToast(toast: Toast): void {
  useOverlayStore.setState({ toast });
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: null });
}

export function clearOverlays(): void {
  useOverlayStore.setState({ sheets: [], toast: null });
}
