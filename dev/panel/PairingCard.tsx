import { useState } from 'react';
import { CardList, CardRow, Icon } from '@/components';
import { useStore } from '@/utils/store';
import type { SimulatorModel } from '../stack/simulator/types';
import { chargerCredentials } from './chargerCredentials';
import { useControlMutation, useControlQuery } from './controlQueries';

const OCPP_MODEL_NAME = 'ocppCharger';

export function PairingCard({ hubPath }: { hubPath: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const credentials = useStore(chargerCredentials);
  const models = useControlQuery<{ items: SimulatorModel[] }>('/models').data?.items ?? [];
  const { sendRequest, isPending } = useControlMutation(() => setIsExpanded(false));

  function pairModel(model: string) {
    sendRequest(
      model === OCPP_MODEL_NAME
        ? { method: 'POST', path: `${hubPath}/chargers`, body: { ...credentials } }
        : { method: 'POST', path: `${hubPath}/devices`, body: { model, pairing: true } },
    );
  }

  return (
    <CardList>
      <CardRow
        title="Press a pairing button"
        subtitle="The new device joins when the app searches."
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        models.map(({ name, label }) => {
          const needsCredentials = name === OCPP_MODEL_NAME && !credentials;
          return (
            <CardRow
              key={name}
              title={label}
              subtitle={
                needsCredentials ? 'Start pairing a car charger in the app first.' : undefined
              }
              trailing={<Icon name="add-circle" size={30} />}
              isDisabled={isPending || needsCredentials}
              onPress={() => pairModel(name)}
            />
          );
        })}
    </CardList>
  );
}
