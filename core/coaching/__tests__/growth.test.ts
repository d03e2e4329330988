import { expect, test } from 'vitest';
import { dogOnADiet, homeWith, refusedWith, thrownBy } from '../../__tests__/home';
import { addMonths } from '../../days';
import { planNews, planOn } from '../planHistory';
import { isYoungAdultsDiet } from '../standing';

const aged = (months) => addMonths('2027-01-08', -months);
const kitten = (months, kg) =>
  homeWith({ species: 'cat', range: [3, 5], birthDate: aged(months) }, kg);

test('a puppy of 3 months and 10 kg that will weigh 30 gets 1,180 kcal and no goal', () => {
  const { plan } = homeWith({ range: [25, 35], birthDate: aged(3) }, 10);
  expect(plan).toMatchObject({ direction: 'grow', dailyKcal: 1180, goalWeightKg: null });
});

test.each([
  ['dog', [25, 35], 3, 15, 2.5],
  ['dog', [25, 35], 3, 24, 2.5],
  ['dog', [25, 35], 3, 25, 2],
  ['dog', [25, 35], 4, 10, 2.5],
  ['dog', [25, 35], 8, 10, 2],
  ['dog', [50, 80], 12, 50, 1.8],
  ['dog', [50, 80], 17, 50, 1.8],
  ['cat', [3, 5], 3, 1.4, 2.5],
  ['cat', [3, 5], 4, 1.8, 2],
  ['cat', [3, 5], 9, 3.2, 1.6],
])(
  'a %s of range %j at %s months and %s kg gets %s × RER',
  (species, range, months, kg, factor) => {
    const { plan } = homeWith({ species, range, birthDate: aged(months) }, kg);
    expect(plan.working).toMatchObject({ method: 'growth', factor });
  },
);

test.each([
  [[25, 45], 12],
  [[50, 80], 18],
])('a dog of range %j is grown at %s months', (range, months) => {
  expect(homeWith({ range, birthDate: aged(months) }, 40).plan.direction).toBe('maintain');
});

test('a heavy kitten is fed for its lean weight, and is never put on a diet', () => {
  const home = kitten(6, 3.9);
  home.score(8);
  expect(home.plan).toMatchObject({ direction: 'grow', dailyKcal: 320 });
  expect(thrownBy(() => home.setGoal(3))).toMatchObject(refusedWith('needs_assessment'));
});

test('the plan follows each weigh-in', () => {
  const home = kitten(2, 1);
  expect(home.plan.dailyKcal).toBe(175);
  home.pass(14);
  home.weigh(1.3);
  expect(home.plan).toMatchObject({ dailyKcal: 215, version: 2, reason: 'growth' });
});

test('it becomes adult maintenance by itself, and earlier days keep their budget', () => {
  const home = kitten(11, 4);
  home.pass(40);
  const adult = home.plan;
  expect(adult).toMatchObject({ reason: 'grownUp', direction: 'maintain', dailyKcal: 240 });
  home.editPet({ activity: 'high' });
  expect(home.file.plans[1]).toEqual(adult);
  const budgets = ['02-07', '02-08', '02-17'].map(
    (day) => planOn(home.file, `2027-${day}`, 'UTC').dailyKcal,
  );
  expect(budgets).toEqual([315, 240, 285]);
});

test("an adult's budget waits for an adult's weight", () => {
  const home = kitten(3, 1.3);
  home.pass(300);
  home.editPet({ birthDate: null });
  expect(home.plan).toMatchObject({ direction: 'grow', dailyKcal: 215 });
  home.weigh(4);
  expect(home.plan).toMatchObject({ reason: 'grownUp', dailyKcal: 240 });
});

test("a kitten's score sets no goal for the grown cat", () => {
  const home = kitten(4, 2);
  home.score(8);
  home.pass(300);
  home.weigh(4);
  expect(home.plan).toMatchObject({ goalWeightKg: null, dailyKcal: 240 });
});

test('a diet ends at once when a birth date shows that the pet is still growing', () => {
  const home = dogOnADiet();
  home.editPet({ birthDate: aged(9) });
  expect(home.plan.direction).toBe('grow');
  home.editPet({ birthDate: aged(60) });
  expect(home.plan).toMatchObject({ direction: 'lose', dailyKcal: 560 });
});

test('a birthday takes no food away until there is a weight to go with it', () => {
  const home = homeWith({ birthDate: '2026-10-08', range: [28, 32] }, 10);
  home.pass(35);
  home.saveFood({ kcalPer100g: 400 });
  expect(home.plan.dailyKcal).toBe(1180);
});

test('a step down for age is news, and so is growing up, but following the weight is not', () => {
  const home = homeWith({ species: 'cat', birthDate: '2026-04-20' }, 3.5);
  const news = () => planNews(home.file, home.plan, home.now)?.reason;
  home.weighWeekly(3.6);
  expect(news()).toBeUndefined();
  home.weighWeekly(3.7);
  expect(news()).toBe('growth');
  home.pass(80);
  home.weigh(4);
  home.pass(8);
  expect(news()).toBe('grownUp');
});

test('a diet in the first three months of adulthood calls for the vet first', () => {
  const home = kitten(13, 5);
  home.score(6);
  const callsForVet = () => isYoungAdultsDiet(home.file.pet, home.plan, home.today);
  expect(callsForVet()).toBe(true);
  home.pass(60);
  expect(callsForVet()).toBe(false);
});
