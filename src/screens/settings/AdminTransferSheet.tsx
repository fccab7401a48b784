import { useTranslation } from 'react-i18next';
import { useMembers, useTransferAdminRole } from '@/api/resources/members';
import type { Member } from '@/api/schema';
import { AppText, BottomSheet, CardList, CardRow, EmptyState, QueryView } from '@/components';
import { runDestructiveAction } from '@/components/modals/destructiveAction';
import { getPersonName } from '@/components/people/PersonRow';
import { useAppNavigation } from '@/navigation/stack';

interface Props {
  onClose: () => void;
}

function CandidateList({ members, onClose }: Props & { members: Member[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const transfer = useTransferAdminRole();
  const candidates = members.filter(({ role, status }) => role === 'member' && status === 'active');

  function transferRole(member: Member) {
    const texts = t('settings.adminTransfer', { returnObjects: true, name: getPersonName(member) });
    return runDestructiveAction({ ...texts, label: texts.confirm }, () =>
      transfer.mutateAsync({ memberId: member.id }).then(onClose),
    );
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
            title={getPersonName(member)}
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
