import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { describeApi, OPEN_API_FILE } from '../openApi';

const api = await describeApi();

it('is up to date: if not, run `npm run openapi`', () => {
  expect(JSON.parse(readFileSync(OPEN_API_FILE, 'utf8'))).toEqual(JSON.parse(JSON.stringify(api)));
});

it('says what each route does and gives, and which need no token', () => {
  const open = [];
  for (const [path, methods] of Object.entries(api.paths)) {
    for (const { summary, responses, security } of Object.values(methods)) {
      expect(summary, path).toBeTruthy();
      expect(Object.keys(responses), path).toEqual([expect.stringMatching(/^[23]/), 'default']);
      if (security.length === 0) open.push(path);
    }
  }
  expect(open.filter((path) => !/^\/(auth|health)\b/.test(path))).toEqual([]);
  expect(api.paths['/auth/session'].delete.security).toEqual([{ bearer: [] }]);
});
