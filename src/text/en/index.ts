// The English text. It is plain, warm and short, and an error says what to do next.
import { account } from './account';
import { coaching } from './coaching';
import { common } from './common';
import { feeding } from './feeding';
import { pets } from './pets';
import { problems } from './problems';
import { providers } from './providers';

export const en = {
  ...common,
  ...problems,
  ...account,
  ...providers,
  ...pets,
  ...coaching,
  ...feeding,
};
