import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { clearOverlays, selectTopSheet, useOverlayStore } from './overlay-store';
import { SheetEntryContext } from './sheet-frame';
import { ToastView } from './toast-view';

/** Renders the open sheets and the toast above `children`. Mount it inside the navigation container. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const { sheets, toast } = useOverlayStore();
  const hasOpenSheet = useOverlayStore(selectTopSheet) !== undefined;
  useEffect(() => clearOverlays, []);

  return (
    <View className="flex-1 overflow-hidden bg-background">
      {/* If collapsable, each change of `aria-hidden` would reparent the native navigator. */}
      <View collapsable={false} aria-hidden={hasOpenSheet} className="flex-1">
        {children}
      </View>
      {sheets.map((entry) => (
        <SheetEntryContext key={entry.id} value={entry}>
          {entry.content}
        </SheetEntryContext>
      ))}
      {toast && <ToastView toast={toast} hasOpenSheet={hasOpenSheet} />}
    </View>
  );
}
