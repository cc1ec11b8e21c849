import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';

export function OfflineLinksBanner(): ReactElement {
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title="Connect to create or change links"
      message="CSV and PDF work offline."
    />
  );
}
