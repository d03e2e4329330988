import { expect, test } from './fixtures';
import { printedPages } from './paper';

const TYPED = 'Zoë <b>Rex</b> =1+1';

/** From 9 March to 1 June: a weight and a day's food each week, and a vet's score on 20 April. */
async function twelveWeeks({ ann, time, server }) {
  const { petId } = ann;
  for (let week = 1; week <= 12; week++) {
    await ann.log({ petId, kind: 'meal', foodName: TYPED, kcal: week <= 6 ? 500 : 400 });
    await ann.log({ petId, kind: 'treat', kcal: 50 });
    time.passHours(7 * 24);
    await ann.log({
      petId,
      kind: 'weight',
      kg: (200 - 2 * week) / 10,
      note: week === 3 ? TYPED : null,
    });
    if (week === 6) await ann.send({ type: 'assess', petId, vetScore: 6 });
  }
  await ann.log({ petId, kind: 'meal', kcal: 100 });
  await ann.send({ type: 'seeMilestones', petId, types: ['first5pct', 'halfway', 'idealBand'] });
  await server.grantPro(ann.user.householdId);
}

test('a report for 3 months is a PDF that lists weights, scores and plan versions', async ({
  ann,
  phoneOf,
  server,
  time,
}) => {
  await twelveWeeks({ ann, time, server });
  const phone = await phoneOf(ann, 'Pets');
  await phone.tap(/^Biscuit/);
  await phone.tap(/^Vet report/);

  for (const paper of ['A4', 'Letter']) {
    const [summary, records, ...more] = await printedPages(phone, paper);
    expect(more).toEqual([]);
    for (const text of [
      'Tuckwell VET REPORT 1 Mar 2027 to 1 Jun 2027 Biscuit Dog',
      'WEIGHT THEN 20 kg 9 Mar 2027 WEIGHT NOW 17.6 kg 1 Jun 2027',
      'CHANGE −2.4 kg −12% in 84 days WEEKLY RATE −1.1%',
      'BODY CONDITION 6 of 9 Over ideal Given by a vet 20 Apr 2027',
      'DAILY PLAN 590 kcal Lose 1% a week, to 17.1 kg',
      'MEAN INTAKE 500 kcal Logged on 12 of 92 days A meal is missing on 12 of those',
      '575 kcal was planned SHARE OF TREATS 10%',
      'Kibble · 152 g a day · 350 kcal per 100 g',
      'Trend of the last 7 Goal 17.1 kg',
      'household scale',
      'not a substitute for veterinary advice',
    ]) {
      expect(summary).toContain(text);
    }
    expect(records.match(/ 2027 [\d.]+ kg −0.2 kg/g)).toHaveLength(12);
    for (const text of [
      `30 Mar 2027 19.4 kg −0.2 kg ${TYPED}`,
      '9 Mar 2027 8 of 9 · Over ideal 20 kg Owner’s check',
      '20 Apr 2027 6 of 9 · Over ideal 18.8 kg Given by a vet',
      '9 Mar 2027 1 1,060 kcal – Hold 20 kg',
      '9 Mar 2027 2 560 kcal 550 kcal Lose 1% a week, to 16 kg A body check set a goal of 16 kg.',
      '20 Apr 2027 3 590 kcal 450 kcal',
      `${TYPED} Meal 12 450 kcal 25 May 2027`,
    ]) {
      expect(records).toContain(text);
    }
    expect(summary + records).not.toMatch(/save as PDF|first page/i);
  }

  await phone.type('To', '2027-02-01');
  await phone.sees('Choose a date no later than the end.');
  await expect(phone.button('Print or save as PDF')).toBeDisabled();
  await phone.type('To', '2027-04-01');
  const [past] = await printedPages(phone);
  expect(past).toMatch(/WEIGHT AT END 19.4 kg .* 8 of 9 .* DAILY PLAN 560 kcal/);
  expect(past).toContain(`${TYPED}, last logged on 30 Mar 2027`);

  await phone.tap('Back');
  await expect(phone.page).toHaveTitle('Tuckwell');
  await expect(phone.page.locator('#printout')).toHaveCount(0);
});

test("offline, a member's report counts an unsent meal and says which days it covers", async ({
  ann,
  person,
  phoneOf,
  server,
  time,
}) => {
  await twelveWeeks({ ann, time, server });
  const [pet] = await ann.stored('pets');
  await ann.send({ type: 'savePet', pet: { ...pet, name: 'Zoë 🐈 <b>Rex</b> "</style>' } });
  const sam = await person('Sam');
  await sam.api.acceptInvite((await ann.api.createInvite()).code);
  const phone = await phoneOf(sam);

  await phone.page.context().setOffline(true);
  await phone.tap('Previous day');
  await phone.tap('Log');
  await phone.type('Amount', '100');
  await phone.tap('Save');
  await phone.openTab('Pets');
  await phone.tap(/^Zoë/);
  await phone.tap(/^Vet report/);
  await phone.sees('Intake covers only 28 Apr 2027 to 31 May 2027');
  const [summary] = await printedPages(phone);
  // A computer with no emoji font prints a blank glyph in its place.
  expect(summary.replaceAll('\0', '🐈')).toContain('Zoë 🐈 <b>Rex</b> "</style> Dog');
  expect(summary).toContain('MEAN INTAKE 430 kcal Logged on 5 of 34 days');
  expect(summary).toContain('Intake covers only 28 Apr 2027 to 31 May 2027');

  await phone.page.context().setOffline(false);
  await phone.sees('Logged on 13 of 92 days');
  await phone.seesNo('Intake covers only');

  await server.endPro(ann.user.householdId);
  await phone.sees('Vet reports come with Pro');
});
