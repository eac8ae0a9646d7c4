import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { fetchMe, updateMe, type MeChanges } from '../services/api/me';
import { useSessionStore } from '../stores/session';
import type { Me } from '../types/api';
import { useApiMutation, type ApiMutation } from './useApiMutation';

const ME_KEY = ['me'] as const;

/** The signed-in user, without a request. For screens that are shown only after sign-in. */
export function useCurrentUser(): Me {
  const user = useSessionStore((state) => state.user);
  // A screen can render once more between sign-out and its unmount.
  const [userAtMount] = useState(user);
  const currentUser = user ?? userAtMount;
  if (!currentUser) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return currentUser;
}

/** Refetches the user and keeps the session's copy current. */
export function useMe(): UseQueryResult<Me> {
  const { api, session } = useServices();
  const { status, user } = useSessionStore();
  return useQuery({
    queryKey: ME_KEY,
    queryFn: async () => {
      const me = await fetchMe(api);
      await session.updateUser(me);
      return me;
    },
    enabled: status === 'signedIn',
    initialData: user ?? undefined,
    initialDataUpdatedAt: 0,
  });
}

/** While it is pending, `variables` holds the changes, so a toggle can show them at once. */
export function useUpdateMe(): ApiMutation<Me, MeChanges> {
  const { api, session } = useServices();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (changes: MeChanges) => updateMe(api, changes),
    onSuccess: async (me) => {
      await queryClient.cancelQueries({ queryKey: ME_KEY });
      queryClient.setQueryData(ME_KEY, me);
      await session.updateUser(me);
    },
    errorDisplay: 'toast',
    allowConcurrent: true,
    scope: { id: 'me' },
  });
}
