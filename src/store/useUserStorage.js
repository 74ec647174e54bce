import { useMemo } from 'react';

import { useServices } from '../services/ServicesProvider';
import { createUserStorage } from '../sync/userStorage';
import { useUser } from './currentUser';

export default function useUserStorage() {
  const { storage } = useServices();
  const userId = useUser()?.id;
  return useMemo(() => createUserStorage(storage, userId), [storage, userId]);
}
