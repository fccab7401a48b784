import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Unit } from '@/api/schema';
import { useManagedAssociation } from '../AssociationProvider';
import { searchUnits } from './unitGrid';

interface FilterValues {
  searchText: string;
  status: Unit['status'] | 'all';
}

export function useUnitFilter() {
  const { units } = useManagedAssociation();
  const form = useForm<FilterValues>({ defaultValues: { searchText: '', status: 'all' } });
  const [searchText, status] = useWatch({ control: form.control, name: ['searchText', 'status'] });
  const matchingUnits = useMemo(
    () =>
      searchUnits(units, searchText).filter((unit) => status === 'all' || unit.status === status),
    [units, searchText, status],
  );
  return { form, status, matchingUnits };
}

export type UnitFilter = ReturnType<typeof useUnitFilter>;
