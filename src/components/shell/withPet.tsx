// Gives a route under /pet/[id] its pet, or says why it cannot.
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import type { PetFile } from '@core/model/ledger';
import { useIsOwner, useLedger } from '@/hooks/useClient';
import { DeadEnd } from './DeadEnd';

export interface PetProps {
  file: PetFile;
}

export function withPet(Screen: ComponentType<PetProps>, { ownerOnly = false } = {}) {
  return function PetRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const file = useLedger(({ files }) => Object.values(files).find(({ pet }) => pet.id === id));
    const isOwner = useIsOwner();
    if (!file) return <DeadEnd why="pet" />;
    return ownerOnly && !isOwner ? <DeadEnd why="ownerOnly" /> : <Screen file={file} />;
  };
}
