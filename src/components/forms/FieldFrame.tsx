import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface Props extends PropsWithChildren {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** Puts a label above any control, and its hint or error below. */
export function FieldFrame({ label, hint, error, children }: Props) {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      {!!label && <AppText variant="secondary">{label}</AppText>}
      {children}
      {!!error && (
        <View className="flex-row gap-1.5">
          <Icon name="alert-circle" size={17} color="danger" />
          <AppText role="alert" variant="secondary" color="danger" className="flex-1">
            {error}
          </AppText>
        </View>
      )}
      {!error && !!hint && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}
