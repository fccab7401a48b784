import { BottomSheet } from '@/components/modals/BottomSheet';
import type { AuthenticationResult, DeviceAuthenticator } from '@/services/types';
import { createStore, useStore } from '@/utils/store';
import { PromptForm } from './PromptForm';

interface PinRequest {
  promptMessage: string;
  resolve: (result: AuthenticationResult) => void;
}

const pinRequest = createStore<PinRequest | null>(null);

export const pinAuthenticator: DeviceAuthenticator = {
  authenticateUser: (promptMessage) =>
    new Promise((resolve) => pinRequest.setState({ promptMessage, resolve })),
};

function settleRequest(result: AuthenticationResult) {
  pinRequest.getState()?.resolve(result);
  pinRequest.setState(null);
}

export function PinPrompt() {
  const request = useStore(pinRequest);
  if (!request) return null;
  return (
    <BottomSheet title={request.promptMessage} onClose={() => settleRequest('cancelled')}>
      <PromptForm
        label="PIN"
        hint="The PIN in the browser is 1234."
        pattern={/^1234$/}
        onSubmit={() => settleRequest('passed')}
      />
    </BottomSheet>
  );
}
