import Slider from '@react-native-community/slider';
import { View } from 'react-native';
import { AppText, CardRow, Icon, SwitchRow } from '@/components';
import type { ActionValue, SimulatorAction } from '../stack/simulator/types';
import { useControlMutation } from './controlQueries';

interface Props {
  /** The control API path of the hub or device that offers the action. */
  ownerPath: string;
  action: SimulatorAction;
}

export function ActionRow({ ownerPath, action }: Props) {
  const { sendRequest, isPending } = useControlMutation();
  const { name, label } = action;

  function runAction(value?: ActionValue) {
    sendRequest({ method: 'POST', path: `${ownerPath}/actions`, body: { name, value } });
  }

  if (action.kind === 'button') {
    const trailing = <Icon name="play-circle" size={30} />;
    return <CardRow title={label} trailing={trailing} isDisabled={isPending} onPress={runAction} />;
  }
  if (action.kind === 'toggle') {
    return (
      <SwitchRow title={label} value={action.value} isPending={isPending} onChange={runAction} />
    );
  }
  const { value, min, max, unit } = action;
  return (
    <View>
      <CardRow title={label} trailing={<AppText>{`${Math.round(value)} ${unit}`}</AppText>} />
      <Slider
        aria-label={label}
        value={Math.round(value)}
        minimumValue={min}
        maximumValue={max}
        step={1}
        onSlidingComplete={runAction}
        style={{ height: 44, marginTop: -12 }}
      />
    </View>
  );
}
