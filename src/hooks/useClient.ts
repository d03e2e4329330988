// Reading the local store. Screens never wait for the server.
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { inOrderAdded, type Ledger } from '@core/model/ledger';
import { isOwner } from '@core/rules/access';
import type { ClientState } from '@/data/types';
import { useServices } from '@/services/services';

export const useClient = () => useServices().client;

export const useClientState = <Slice>(select: (state: ClientState) => Slice) =>
  useStore(useClient().store, useShallow(select));

/** For screens inside the signed-in layout, which renders them only once there is a ledger. */
export const useLedger = <Slice>(select: (ledger: Ledger) => Slice) =>
  useClientState(({ ledger }) => {
    if (!ledger) throw new Error('There is no household to show');
    return select(ledger);
  });

export const useIsSignedIn = () => useClientState(({ session }) => session === 'signedIn');
export const useOwnId = () => useLedger(({ user }) => user.id);
export const useUnits = () => useLedger(({ user }) => user.units);
export const useTimeZone = () => useLedger(({ household }) => household.timeZone);
export const useIsOwner = () => useLedger(isOwner);

export const usePetFiles = ({ archived = false } = {}) =>
  useLedger(({ files }) => inOrderAdded(files).filter(({ pet }) => pet.archived === archived));

/** Not the pets themselves, or each meal would redraw whatever asks. */
export const useHasPets = () =>
  useLedger(({ files }) => Object.values(files).some(({ pet }) => !pet.archived));
