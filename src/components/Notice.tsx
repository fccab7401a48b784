import { View } from 'react-native';
import { TONES, type Tone } from '@/theme/colors';
import { useColors } from '@/theme/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useIsNarrowScreen } from './layout/useIsNarrowScreen';
import { TextButton } from './TextButton';
import type { Action } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** A longer action label goes below the text, which it would otherwise squeeze. */
const MAX_INLINE_LABEL_LENGTH = 10;

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
}

export function Notice({
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
}: Props) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const needsFullWidth = useIsNarrowScreen() && !title;
  const isActionInline =
    action && action.label.length <= MAX_INLINE_LABEL_LENGTH && !needsFullWidth;
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className="min-h-12 flex-row items-center gap-3 rounded-card px-4 py-3"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={24} color={foreground} />
      <View className="flex-1">
        {!!title && (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        )}
        {!!message && (
          <AppText variant="secondary" color={foreground}>
            {message}
          </AppText>
        )}
        {action && !isActionInline && (
          <TextButton {...action} color={foreground} className="-mb-2 self-start" />
        )}
      </View>
      {isActionInline && <TextButton {...action} color={foreground} className="-my-2" />}
    </View>
  );
}
