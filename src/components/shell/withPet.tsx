// Gives a route under /pet/[id] its pet, or says why it cannot.
import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType } from 'react';
import type { PetFile } from '@core/model/ledger';
import { useIsOwner, useLedger } from '@/hooks/useClient';
import { useReadOnlyReason } from '@/hooks/useTier';
import { DeadEnd } from './DeadEnd';

export interface PetProps {
  file: PetFile;
}

export function withPet(Screen: ComponentType<PetProps>, { ownerOnly = false } = {}) {
  return function PetRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const file = useLedger(({ files }) => Object.values(files).find(({ pet }) => pet.id === id));
    const isOwner = useIsOwner();
    // As it was on opening, so that Pro ending does not pull a form away.
    const [readOnly] = useState(useReadOnlyReason(id));
    if (!file) return <DeadEnd why="pet" />;
    const obstacle = ownerOnly && (isOwner ? readOnly : 'ownerOnly');
    return obstacle ? <DeadEnd why={obstacle} /> : <Screen file={file} />;
  };
}
