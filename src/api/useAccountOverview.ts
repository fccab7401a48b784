import { useCurrentUser } from './resources/account';
import { useAssociations } from './resources/associations';
import { useHomes } from './resources/homes';
import { useInvitations } from './resources/invitations';
import type { Association, HomeSummary, Invitation, User } from './schema';

export interface AccountOverview {
  user: User;
  homes: HomeSummary[];
  invitations: Invitation[];
  associations: Association[];
}

/** The user and everything that they can open, combined into one query state. */
export function useAccountOverview() {
  const queries = [useCurrentUser(), useHomes(), useInvitations(), useAssociations()] as const;
  const [{ data: user }, { data: homes }, { data: invitations }, { data: associations }] = queries;
  const data: AccountOverview | undefined = user &&
    homes &&
    invitations &&
    associations && {
      user,
      homes: homes.items,
      invitations: invitations.items,
      associations: associations.items,
    };
  const failedQuery = queries.find((query) => query.error);
  return {
    data,
    error: failedQuery?.error,
    isFetching: failedQuery?.isFetching ?? false,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
