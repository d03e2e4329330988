// Every address in the app. None shares a path with the API, so one server can serve both.
import { router } from 'expo-router';
import type { EntryKind } from '@core/model/entry';
import type { Day } from '@core/model/fields';
import type { FoodKind } from '@core/model/food';
import type { Perk } from '@core/tiers';
import type { ChartRange } from '@core/weights/ranges';

function withQuery(path: string, query: Record<string, string | undefined>) {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

export const links = {
  welcome: '/welcome',
  pets: '/my-pets',
  today: '/today',
  household: '/people',
  settings: '/settings',
  unsent: '/unsent',
  reminders: '/reminders',
  feedingSheet: '/feeding-sheet',
  exportData: '/export-data',
  importWeights: (petId?: string) => withQuery('/import-weights', { petId }),
  newPet: '/pet/new',
  join: (code?: string) => withQuery('/join', { code }),
  paywall: (limit?: Perk) => withQuery('/pro', { limit }),
  pet: (id: string) => `/pet/${id}`,
  editPet: (id: string) => `/pet/${id}/edit`,
  health: (id: string) => `/pet/${id}/health`,
  assess: (id: string) => `/pet/${id}/assess`,
  scores: (id: string) => `/pet/${id}/scores`,
  plan: (id: string) => `/pet/${id}/plan`,
  chart: (id: string, range?: ChartRange) => withQuery(`/pet/${id}/chart`, { range }),
  history: (id: string) => `/pet/${id}/history`,
  versions: (id: string) => `/pet/${id}/versions`,
  card: (id: string) => `/pet/${id}/card`,
  report: (id: string) => `/pet/${id}/report`,
  foods: (id: string) => `/pet/${id}/foods`,
  food: (id: string, query: { foodId?: string; kind?: FoodKind } = {}) =>
    withQuery(`/pet/${id}/food`, query),
  log: (
    query: { petId?: string; kind?: EntryKind; foodId?: string; entryId?: string; day?: Day } = {},
  ) => withQuery('/log', query),
};

/** After a reload or a deep link there is nothing behind the screen, so go to its parent. */
export function goBack(parent: string) {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

/** Closes whatever lies over the tabs. */
export function goToTab(tab: string) {
  if (router.canDismiss()) router.dismissAll();
  router.replace(tab);
}
