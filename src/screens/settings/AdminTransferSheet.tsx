import { useTranslation } from 'react-i18next';
import { useMembers, useTransferAdminRole } from '@/api/resources/members';
import type { Member } from '@/api/schema';
import {
  AppText,
  BottomSheet,
  CardList,
  CardRow,
  confirmAction,
  EmptyState,
  QueryView,
  showErrorToast,
  showToast,
} from '@/components';
import { useAppNavigation } from '@/navigation/stack';

interface Props {
  onClose: () => void;
}

function CandidateList({ members, onClose }: Props & { members: Member[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const transfer = useTransferAdminRole();
  const candidates = members.filter(({ role, status }) => role === 'member' && status === 'active');

  async function transferRole(member: Member) {
    const name = member.displayName || member.email;
    const isConfirmed = await confirmAction({
      icon: 'key',
      title: t('settings.adminTransfer.title', { name }),
      message: t('settings.adminTransfer.message'),
      confirmLabel: t('settings.adminTransfer.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await transfer.mutateAsync({ memberId: member.id }).then(() => {
      showToast(t('settings.adminTransfer.done', { name }));
      onClose();
    }, showErrorToast);
  }

  function openHousehold() {
    onClose();
    navigation.navigate('Household');
  }

  if (candidates.length === 0) {
    return (
      <EmptyState
        icon="people"
        title={t('settings.adminTransfer.emptyTitle')}
        message={t('settings.adminTransfer.emptyMessage')}
        action={{ label: t('settings.menu.Household'), onPress: openHousehold }}
      />
    );
  }
  return (
    <>
      <AppText color="textMuted">{t('settings.adminTransfer.hint')}</AppText>
      <CardList>
        {candidates.map((member) => (
          <CardRow
            key={member.id}
            icon="person"
            title={member.displayName || member.email}
            subtitle={member.email}
            isDisabled={transfer.isPending}
            onPress={() => transferRole(member)}
          />
        ))}
      </CardList>
    </>
  );
}

export function AdminTransferSheet({ onClose }: Props) {
  const { t } = useTranslation();
  const membersQuery = useMembers();
  return (
    <BottomSheet title={t('settings.adminTransfer.label')} onClose={onClose}>
      <QueryView query={membersQuery} skeletonHeights={[76]} isCompact>
        {({ items }) => <CandidateList members={items} onClose={onClose} />}
      </QueryView>
    </BottomSheet>
  );
}
