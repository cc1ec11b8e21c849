import { showToast } from '@/components/ui/overlay-store';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePlatformAdapters } from '@/store/app-context';

export function useLinkSharing(url: string): { copyLink: () => void; shareLink: () => void } {
  const { linkSharer } = usePlatformAdapters();
  const copying = useAsyncAction(async () => {
    await linkSharer.copyUrl(url);
    showToast({ message: 'Link copied' });
  });
  const sharing = useAsyncAction(() => linkSharer.shareUrl(url));
  return { copyLink: copying.run, shareLink: sharing.run };
}
