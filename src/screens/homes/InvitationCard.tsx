import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { useAcceptInvitation, useDeclineInvitation } from '@/api/resources/invitations';
import type { Invitation } from '@/api/schema';
import { Button, Card, CardRow, confirmAction, showErrorToast } from '@/components';
import { useHomeNavigation } from '@/navigation/useHomeNavigation';

interface Props {
  invitation: Invitation;
}

export function InvitationCard({ invitation: { id, homeId, homeName, invitedByName } }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { resetToHome } = useHomeNavigation();
  const acceptance = useAcceptInvitation();
  const refusal = useDeclineInvitation();

  async function acceptInvitation() {
    await acceptance.mutateAsync(id).then(() => resetToHome(homeId), showErrorToast);
  }

  async function declineInvitation() {
    const isConfirmed = await confirmAction({
      icon: 'mail',
      title: t('homes.invitation.declineTitle'),
      message: t('homes.invitation.declineMessage', { homeName }),
      confirmLabel: t('homes.invitation.decline'),
      isDestructive: true,
    });
    if (isConfirmed) refusal.mutate(id, { onError: showErrorToast });
  }

  return (
    <Card>
      <CardRow
        icon="mail-unread"
        isIconFilled
        title={homeName}
        subtitle={t('homes.invitation.invitedBy', { name: invitedByName })}
        isFlush
      />
      <View className="flex-row gap-3">
        <Button
          variant="outline"
          label={t('homes.invitation.decline')}
          isDisabled={!isOnline || acceptance.isPending}
          isPending={refusal.isPending}
          onPress={declineInvitation}
          className="flex-1"
        />
        <Button
          label={t('homes.invitation.accept')}
          isDisabled={!isOnline || refusal.isPending}
          isPending={acceptance.isPending}
          onPress={acceptInvitation}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
