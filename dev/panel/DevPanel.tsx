import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { Pressable, Text } from 'react-native';
import type { ScriptedPushGateway } from '../fakes/scriptedPushGateway';
import { controlQueryClient, ControlUrlContext } from './controlQueries';
import { PanelSheet } from './PanelSheet';

interface Props {
  controlUrl: string;
  pushGateway: ScriptedPushGateway;
}

/** The handle is narrower than the page margin, so it covers no control. */
export function DevPanel({ controlUrl, pushGateway }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ControlUrlContext value={controlUrl}>
      <QueryClientProvider client={controlQueryClient}>
        <Pressable
          role="button"
          aria-label="Open dev panel"
          testID="dev-panel-handle"
          onPress={() => setIsOpen(true)}
          className="absolute right-0 top-[58%] h-16 w-4 justify-center rounded-l-lg bg-neutral-600 opacity-60 active:opacity-100"
        >
          <Text allowFontScaling={false} className="text-center text-[9px] font-bold text-white">
            {'D\nE\nV'}
          </Text>
        </Pressable>
        {isOpen && <PanelSheet pushGateway={pushGateway} onClose={() => setIsOpen(false)} />}
      </QueryClientProvider>
    </ControlUrlContext>
  );
}
