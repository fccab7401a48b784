import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type Action } from './Touchable';

interface Props extends Action {
  icon: IconName;
  value?: string;
  isDestructive?: boolean;
}

/** A row of icon, label and chevron directly on the page. */
export function MenuRow({ icon, label, value, isDestructive, ...controlProps }: Props) {
  return (
    <Touchable className="min-h-[52px] flex-row items-center gap-3 py-2" {...controlProps}>
      <Icon name={icon} size={24} color={isDestructive ? 'danger' : 'primary'} />
      <AppText
        variant="section"
        weight="regular"
        color={isDestructive ? 'danger' : 'text'}
        className="flex-1"
      >
        {label}
      </AppText>
      {!!value && (
        <AppText variant="secondary" numberOfLines={1} className="max-w-[40%]">
          {value}
        </AppText>
      )}
      {controlProps.isPending ? (
        <Spinner />
      ) : (
        !isDestructive && <Icon name="chevron-forward" size={20} />
      )}
    </Touchable>
  );
}
