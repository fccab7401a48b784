import type { ComponentProps } from 'react';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { AppText } from './AppText';

/** Text that a screen reader speaks when it changes. `aria-live` has no effect on iOS. */
export function AnnouncedText(props: ComponentProps<typeof AppText> & { children: string }) {
  useAnnouncement(props.children);
  return <AppText {...props} />;
}
