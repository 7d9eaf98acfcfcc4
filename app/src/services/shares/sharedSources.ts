import { fetchSharedByMe, fetchSharedWithMe } from '@/api/shares';
import type { ListSource } from '../entries/listSources';

export const SHARED_WITH_ME_SOURCE: ListSource = {
  key: 'shared/withMe',
  fetchPage: fetchSharedWithMe,
};

export const SHARED_BY_ME_SOURCE: ListSource = { key: 'shared/byMe', fetchPage: fetchSharedByMe };
