// A control with its label above, and its error or a hint beneath.
import type { ReactNode } from 'react';
import { useAnnounced } from '@/hooks/useAnnounced';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';

export interface Labels {
  label: string;
  hint?: string | null;
  error?: string;
}

export function Labelled({ label, hint, error, children }: Labels & { children: ReactNode }) {
  useAnnounced(error && `${label}: ${error}`);
  return (
    <Column gap="sm">
      <AppText kind="label">{label}</AppText>
      {children}
      {error ? (
        <AppText kind="caption" tone="alert" role="alert">
          {error}
        </AppText>
      ) : hint ? (
        <AppText kind="caption">{hint}</AppText>
      ) : null}
    </Column>
  );
}
