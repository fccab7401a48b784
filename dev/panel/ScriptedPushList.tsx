import type { PushMessage } from '@/api/schema';
import { CardList, CardRow, SectionHeader } from '@/components';
import type { ScriptedPushGateway } from '../fakes/scriptedPushGateway';

type PushContent = Omit<PushMessage, 'id' | 'target'>;

const SCRIPTED_MESSAGES: PushContent[] = [
  { title: 'Water leak (scripted)', body: 'Kitchen, Under the sink', isCritical: true },
  { title: 'Smoke (scripted)', body: 'Hallway, Hallway detector', isCritical: true },
  { title: 'Low battery (scripted)', body: 'Bathroom, Washing machine', isCritical: false },
];

function buildPushMessage(content: PushContent): PushMessage {
  return { ...content, id: `scripted-${Date.now()}`, target: { kind: 'homeList' } };
}

interface Props {
  pushGateway: ScriptedPushGateway;
  onEmit: () => void;
}

/** Shows a notification on this phone without raising an alarm on the server. */
export function ScriptedPushList({ pushGateway, onEmit }: Props) {
  function emitMessage(content: PushContent) {
    pushGateway.emitMessage(buildPushMessage(content));
    onEmit();
  }

  return (
    <>
      <SectionHeader title="Scripted push" />
      <CardList>
        {SCRIPTED_MESSAGES.map((content) => (
          <CardRow key={content.title} title={content.title} onPress={() => emitMessage(content)} />
        ))}
      </CardList>
    </>
  );
}
