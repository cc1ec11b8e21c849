import type { ReactElement } from 'react';

import { AppText } from './ui/app-text';

export function AffiliationNotice(): ReactElement {
  return (
    <AppText variant="caption" color="muted" className="max-w-[320px] self-center text-center">
      Homestand is not affiliated with any team or league. Logos are shown for identification only.
    </AppText>
  );
}
