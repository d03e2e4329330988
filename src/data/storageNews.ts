// What the person is told about this device's storage. What they dismiss is not said again.
import type { StoreApi } from 'zustand/vanilla';
import type { ClientState, StorageNews } from './types';

/** Each of these says all that the ones before it do. */
const BY_GRAVITY: StorageNews[] = ['nearlyFull', 'full', 'blocked'];

function covers(graver: StorageNews, news: StorageNews) {
  const rank = BY_GRAVITY.indexOf(news);
  return graver === news || (rank >= 0 && BY_GRAVITY.indexOf(graver) > rank);
}

export function createStorageNews(store: StoreApi<ClientState>) {
  const dismissed: StorageNews[] = [];
  const shown = () => store.getState().storageNews;

  function withdraw(...over: StorageNews[]) {
    const left = shown().filter((news) => !over.includes(news));
    if (left.length < shown().length) store.setState({ storageNews: left });
  }

  return {
    withdraw,
    tell(news: StorageNews) {
      if ([...shown(), ...dismissed].some((told) => covers(told, news))) return;
      store.setState({ storageNews: [news, ...shown().filter((told) => !covers(news, told))] });
    },
    dismiss: (news: StorageNews) => {
      dismissed.push(news);
      withdraw(news);
    },
  };
}
