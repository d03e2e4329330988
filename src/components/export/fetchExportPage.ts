// Asks the server for a page of history, as whoever is signed in on this device.
import { z } from 'zod';
import { refusal } from '@core/api/errors';
import type { ExportQuery } from '@core/api/export';
import { parseJson } from '@/data/stored';
import { apiUrl } from '@/services/apiUrl';
import { createHttpBackend } from '@/services/httpBackend';
import { tokenVault } from '@/services/tokenVault';

const signedIn = z.object({ token: z.string() });

export async function fetchExportPage(query: ExportQuery, signal: AbortSignal) {
  const stored = parseJson(signedIn, await tokenVault.read());
  if (!stored) throw refusal('unauthenticated', 'Nobody is signed in');
  return createHttpBackend(apiUrl()).as(stored.token).exportPage(query, signal);
}
