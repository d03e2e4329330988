// The English text. It is plain, warm and short, and an error says what to do next.
import { account } from './account';
import { card } from './card';
import { coaching } from './coaching';
import { common } from './common';
import { crash } from './crash';
import { exporting } from './exporting';
import { feeding } from './feeding';
import { foods } from './foods';
import { health } from './health';
import { importing } from './importing';
import { pets } from './pets';
import { pro } from './pro';
import { problems } from './problems';
import { progress } from './progress';
import { providers } from './providers';
import { reminders } from './reminders';
import { report } from './report';
import { sheet } from './sheet';

export const en = {
  ...account,
  ...card,
  ...coaching,
  ...common,
  ...crash,
  ...exporting,
  ...feeding,
  ...foods,
  ...health,
  ...importing,
  ...pets,
  ...pro,
  ...problems,
  ...progress,
  ...providers,
  ...reminders,
  ...report,
  ...sheet,
};
