import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { getLineLimit, joinDetails } from '@/utils/text';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Avatar } from './Avatar';

interface Person {
  /** Empty or null until the person has accepted or signed in. */
  displayName: string | null;
  email: string;
}

export function getPersonName({ displayName, email }: Person): string {
  return displayName || email;
}

function getInitials(displayName: string): string {
  // Destructuring splits by code point, which keeps an emoji whole.
  const [first, ...others] = displayName.split(/\s+/).map(([character]) => character);
  return [first, others.at(-1)].join('').toUpperCase();
}

interface Props {
  person: Person;
  isCurrentUser: boolean;
  status?: string;
  isRemoving: boolean;
  /** Omitted when the person cannot be removed. */
  onRemove?: () => void;
}

export function PersonRow({ person, isCurrentUser, status, isRemoving, onRemove }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const name = getPersonName(person);
  const details = joinDetails(isCurrentUser && t('household.person.you'), status);
  return (
    <View className="flex-row items-center gap-3 py-3">
      {person.displayName ? (
        <Avatar text={getInitials(person.displayName)} isFilled={isCurrentUser} />
      ) : (
        <IconTile icon="mail" tone="warning" />
      )}
      <View accessible className="flex-1">
        <AppText variant="label" numberOfLines={getLineLimit(name, 3)}>
          {name}
        </AppText>
        {!!person.displayName && (
          <AppText variant="secondary" numberOfLines={1}>
            {person.email}
          </AppText>
        )}
        {!!details && (
          <AppText
            variant="secondary"
            weight="medium"
            color={person.displayName ? 'link' : 'warning'}
          >
            {details}
          </AppText>
        )}
      </View>
      {onRemove && (
        <IconButton
          icon="close"
          label={t('household.person.remove', { name })}
          className="-mx-2.5"
          isDisabled={!isOnline}
          isPending={isRemoving}
          onPress={onRemove}
        />
      )}
    </View>
  );
}
