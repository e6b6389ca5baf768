import { useState } from 'react';

const PAGE_SIZE = 20;

/** Filters and page of a queue. An empty filter is left out of `params`, and a new filter returns to page 1. */
export default function useQueueFilters(initialFilters) {
  const [filters, setFilters] = useState(initialFilters);
  const [page, setPage] = useState(1);

  function setFilter(name, value) {
    setFilters({ ...filters, [name]: value });
    setPage(1);
  }

  const activeFilters = Object.fromEntries(Object.entries(filters).filter(([, value]) => value));
  return { filters, setFilter, setPage, params: { ...activeFilters, page, pageSize: PAGE_SIZE } };
}
