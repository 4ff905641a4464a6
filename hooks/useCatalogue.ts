import { useQuery } from '@tanstack/react-query';
import { useApi } from '../contexts/SessionContext';
import type { IngredientList } from '../services/api';
import { Catalogue } from '../utils/Catalogue';

const CATALOGUE_STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** Serves until this device has downloaded the catalogue once. */
const EMPTY_CATALOGUE = new Catalogue({
  ingredients: [],
  aisles: [],
  fallbackShelfLife: {
    fridgeDays: 5,
    freezerDays: 90,
    cupboardDays: 30,
    openedDays: null,
    thawedDays: null,
  },
});

const cataloguesByList = new WeakMap<IngredientList, Catalogue>();

/** All components share one Catalogue, and so one index, for each response. */
function getCatalogue(list: IngredientList): Catalogue {
  const catalogue = cataloguesByList.get(list) ?? new Catalogue(list);
  cataloguesByList.set(list, catalogue);
  return catalogue;
}

export function useCatalogue(): Catalogue {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['ingredients'],
    queryFn: () => api.get('/ingredients'),
    staleTime: CATALOGUE_STALE_TIME_MS,
    meta: { isPersisted: true },
  });
  return data ? getCatalogue(data) : EMPTY_CATALOGUE;
}
