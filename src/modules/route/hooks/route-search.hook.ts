import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../../core';
import { buildRoutesQuery } from '../repositories/route.repository';

export function useRouteSearch() {
  const services = useServices();
  const [searchText, setSearchText] = useState('');
  const query = useInfiniteQuery(buildRoutesQuery(services, searchText));
  return { query, searchText, setSearchText };
}
