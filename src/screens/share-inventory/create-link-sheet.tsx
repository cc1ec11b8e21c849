import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { confirmDiscard } from '@/components/ui/confirm-sheet';
import { openSheet } from '@/components/ui/overlay-store';
import { Sheet } from '@/components/ui/sheet';
import { buildLinkSettings, describeOptions } from '@/domain/inventory/share-link';
import type { SheetOptions } from '@/domain/inventory/sheet-model';
import type { ShareLink } from '@/domain/models';
import { useAsyncAction } from '@/hooks/use-async-action';
import { getErrorMessage } from '@/lib/api/api-error';
import { createShareLink } from '@/lib/api/share-links';
import { playSaveHaptic } from '@/lib/haptics';
import { useApiClient, useAppActions, usePlatformAdapters } from '@/store/app-context';

import { DisclosureBanner } from './disclosure-banner';
import { openLinkSheet } from './link-sheet';
import { LinkTextFields } from './link-text-fields';

interface CreateLinkSheetProps {
  seasonId: string;
  options: SheetOptions;
  onCreated: (link: ShareLink) => void;
}

function CreateLinkSheet({ seasonId, options, onCreated }: CreateLinkSheetProps): ReactElement {
  const apiClient = useApiClient();
  const { syncNow } = useAppActions();
  const { generateId } = usePlatformAdapters();
  // One id for all attempts, so that a retry after a lost reply creates no second link.
  const [id] = useState(() => generateId());
  const [texts, setTexts] = useState({ privateLabel: '', publicMessage: '' });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const hasText = texts.privateLabel !== '' || texts.publicMessage !== '';

  const creation = useAsyncAction(async () => {
    setErrorMessage(null);
    try {
      const settings = buildLinkSettings(options, texts);
      const link = await createShareLink(apiClient, { id, seasonId, ...settings });
      await syncNow();
      playSaveHaptic();
      onCreated(link);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  });

  return (
    <Sheet
      title="New link"
      icon="link"
      message={`${describeOptions(options)}. Anyone with the link can read it, with no account, and it stays up to date.`}
      confirmDismiss={hasText ? confirmDiscard : undefined}
      footer={
        <>
          {errorMessage !== null && (
            <Banner tone="error" icon="alert-circle" title="No link yet" message={errorMessage} />
          )}
          <Button label="Create link" onPress={creation.run} isLoading={creation.isPending} />
        </>
      }
    >
      <DisclosureBanner columns={options.columns} />
      <LinkTextFields texts={texts} onChange={setTexts} />
    </Sheet>
  );
}

/** Asks for the label and message, creates the link, and then offers to send it. */
export async function openCreateLinkSheet(seasonId: string, options: SheetOptions): Promise<void> {
  const link = await openSheet<ShareLink>((close) => (
    <CreateLinkSheet seasonId={seasonId} options={options} onCreated={close} />
  ));
  if (link) openLinkSheet('Your link is ready', link);
}
