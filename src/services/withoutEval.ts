// The web app's security policy forbids `eval`, which Zod tries as soon as a schema is made.
import { z } from 'zod';

z.config({ jitless: true });
