import { Switch } from '../controls/Switch';
import type { IconName } from '../Icon';
import type { ControlState } from '../Touchable';
import { CardRow } from './CardRow';

interface Props extends ControlState {
  icon?: IconName;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Makes the rest of the row a button of its own. */
  onPress?: () => void;
}

export function SwitchRow({ icon, title, subtitle, onPress, ...switchProps }: Props) {
  return (
    <CardRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      onPress={onPress}
      control={<Switch label={title} {...switchProps} />}
    />
  );
}
