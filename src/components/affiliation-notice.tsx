import type { ReactElement } from 'react';

import { AppText } from './ui/app-text';

export function AffiliationNotice(): ReactElement {
  return (
    <AppText variant="caption" color="muted" className="text-center">
      Homestand is not affiliated with any team or league.{'\n'}Logos are shown for identification
      only.
    </AppText>
  );
}
