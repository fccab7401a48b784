import { BottomSheet, Notice, SegmentedControl } from '@/components';
import { useStore } from '@/utils/store';
import type { ScriptedPushGateway } from '../fakes/scriptedPushGateway';
import type { StackStatus } from '../stack/control/types';
import { controlError, useControlQuery } from './controlQueries';
import { HubsSection } from './HubsSection';
import { LoginsSection } from './LoginsSection';
import { MessagesSection } from './MessagesSection';
import { ScriptedPushList } from './ScriptedPushList';
import { SECTIONS, selectedSection } from './selection';
import { SystemSection } from './SystemSection';

interface Props {
  pushGateway: ScriptedPushGateway;
  onClose: () => void;
}

export function PanelSheet({ pushGateway, onClose }: Props) {
  const section = useStore(selectedSection);
  const requestError = useStore(controlError);
  const { data: status, isError } = useControlQuery<StackStatus>('/status');
  return (
    <BottomSheet title="Dev panel" onClose={onClose}>
      <SegmentedControl
        label="Section"
        options={SECTIONS.map((value) => ({ value, label: value }))}
        value={section}
        onChange={selectedSection.setState}
      />
      {isError && <Notice tone="danger" message="No answer. Is `npm run dev` still running?" />}
      {requestError && <Notice tone="danger" message={requestError.message} />}
      {status && section === 'Logins' && <LoginsSection status={status} />}
      {status && section === 'Hubs' && <HubsSection hubs={status.hubs} />}
      {section === 'Inbox' && <MessagesSection />}
      {status && section === 'System' && <SystemSection status={status} />}
      {section === 'System' && <ScriptedPushList pushGateway={pushGateway} onEmit={onClose} />}
    </BottomSheet>
  );
}
