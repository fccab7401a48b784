import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/constants';
import { useSignedInUser } from '@/api/resources/account';
import { useInviteMember, useMembers, useRemoveMember } from '@/api/resources/members';
import type { Member } from '@/api/schema';
import { useIsAdmin } from '@/api/snapshot';
import { CardList, QueryView, SectionHeader } from '@/components';
import { runDestructiveAction } from '@/components/modals/destructiveAction';
import { AddPersonButton } from '@/components/people/AddPersonButton';
import { EmailSheet } from '@/components/people/EmailSheet';
import { getPersonName, PersonRow } from '@/components/people/PersonRow';

function MemberRow({ member }: { member: Member }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const isCurrentUser = useSignedInUser().id === member.userId;
  const removal = useRemoveMember();
  const isInvited = member.status === 'invited';

  function removeMember() {
    const texts = t(`household.${isInvited ? 'withdrawInvitation' : 'removeMember'}`, {
      returnObjects: true,
      name: getPersonName(member),
    });
    return runDestructiveAction(texts, () => removal.mutateAsync(member.id));
  }

  return (
    <PersonRow
      person={member}
      isCurrentUser={isCurrentUser}
      status={isInvited ? t('household.members.invited') : t(`homes.roles.${member.role}`)}
      isRemoving={removal.isPending}
      onRemove={isAdmin && !isCurrentUser ? removeMember : undefined}
    />
  );
}

function InviteButton({ memberCount }: { memberCount: number }) {
  const { t } = useTranslation();
  const invitation = useInviteMember();
  const sheetTexts = t('household.invite', { returnObjects: true });
  return (
    <AddPersonButton
      label={sheetTexts.title}
      personCount={memberCount}
      limit={LIMITS.membersPerHome}
      renderSheet={(closeSheet) => (
        <EmailSheet texts={sheetTexts} addPerson={invitation.mutateAsync} onClose={closeSheet} />
      )}
    />
  );
}

export function MembersSection() {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const membersQuery = useMembers();
  return (
    <>
      <SectionHeader title={t('household.members.title')} />
      <QueryView query={membersQuery} skeletonHeights={[168]} isCompact>
        {({ items: members }) => (
          <>
            <CardList>
              {members.map((member) => (
                <MemberRow key={member.id} member={member} />
              ))}
            </CardList>
            {isAdmin && <InviteButton memberCount={members.length} />}
          </>
        )}
      </QueryView>
    </>
  );
}
