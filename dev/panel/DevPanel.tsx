import type { ScriptedPushGateway } from '../fakes/scriptedPushGateway';

interface Props {
  controlUrl: string;
  pushGateway: ScriptedPushGateway;
}

export const DevPanel: (props: Props) => null = () => null;
