// A household driven through the real write rules, with a clock that tests move.
import { randomUUID } from 'node:crypto';
import { write } from '../api/writes';
import { planOn } from '../coaching/planHistory';
import { DAY_MS, dayOf } from '../days';
import { refKey } from '../model/ledger';
import { applyWrite } from '../rules/applyWrite';

export const OWNER = randomUUID();
export const MEMBER = randomUUID();

export const refusedWith = (code, field?) => ({ problem: { code, ...(field && { field }) } });

export function thrownBy(action) {
  try {
    action();
  } catch (error) {
    return error;
  }
}

export function homeWith(details, kg, { timeZone = 'UTC', pro = false } = {}) {
  const petId = randomUUID();
  const tombstones = new Set<string>();
  const home = {
    petId,
    now: '2027-01-08T09:00:00.000Z',
    ledger: {
      user: { id: OWNER, displayName: 'Ann', units: 'kg' },
      household: {
        ownerId: OWNER,
        timeZone,
        proActive: pro,
        proExpiresAt: null,
        assessmentsUsed: 0,
        members: [OWNER, MEMBER].map((userId) => ({ userId, joinedAt: '2027-01-01' })),
        invites: [],
      },
      files: {},
    },
    get file() {
      return home.ledger.files[petId];
    },
    get today() {
      return dayOf(home.now, timeZone);
    },
    get plan() {
      return planOn(home.file, home.today, timeZone);
    },
    pass(days) {
      home.now = new Date(Date.parse(home.now) + days * DAY_MS).toISOString();
    },
    as(userId) {
      home.ledger = { ...home.ledger, user: { ...home.ledger.user, id: userId } };
      return home;
    },
    send(intent) {
      home.pass(1 / 86_400);
      const sent = write.parse({ writeId: randomUUID(), editedAt: home.now, ...intent });
      const { ledger, changes } = applyWrite(home.ledger, sent, { now: home.now, tombstones });
      home.ledger = ledger;
      for (const { collection, record } of changes) {
        if (collection === 'tombstones') tombstones.add(refKey(record));
      }
      return sent;
    },
    editPet: (edits) => home.send({ type: 'savePet', pet: { ...home.file?.pet, ...edits } }),
    log: (entry) =>
      home.send({ type: 'saveEntry', entry: { id: randomUUID(), petId, at: home.now, ...entry } })
        .entry,
    weigh: (weightKg) => home.log({ kind: 'weight', kg: weightKg }),
    weighWeekly: (...kgs) =>
      kgs.map((weightKg) => {
        home.pass(7);
        return home.weigh(weightKg);
      }),
    changeHousehold(changes) {
      home.ledger = { ...home.ledger, household: { ...home.ledger.household, ...changes } };
    },
    score: (vetScore) => home.send({ type: 'assess', petId, vetScore }),
    setGoal: (goalWeightKg, weeklyRatePct?) =>
      home.send({ type: 'setGoal', petId, goalWeightKg, weeklyRatePct }),
    setHealth: (...conditions) => home.send({ type: 'setHealth', petId, conditions }),
    pause: () => home.send({ type: 'setPlanStatus', petId, status: 'paused' }),
    resume: () => home.send({ type: 'setPlanStatus', petId, status: 'active' }),
    setVetKcal: (dailyKcal) => home.send({ type: 'setVetKcal', petId, dailyKcal }),
    saveFood: (food) =>
      home.send({
        type: 'saveFood',
        food: { id: randomUUID(), petId, name: 'Kibble', kind: 'main', ...food },
      }).food,
    remove: (collection, id) => home.send({ type: 'remove', ref: { collection, petId, id } }),
  };

  const { range: [customMinKg, customMaxKg] = [16, 18], ...rest } = details;
  home.editPet({
    id: petId,
    name: 'Biscuit',
    species: 'dog',
    sex: 'male',
    neutered: true,
    activity: 'normal',
    customMinKg,
    customMaxKg,
    ...rest,
  });
  if (kg) home.weigh(kg);
  return home;
}

/** 20 kg and scored 8, with a goal of 16 kg and a budget of 560 kcal. */
export function dogOnADiet(options?) {
  const home = homeWith({}, 20, options);
  home.send({ type: 'assess', petId: home.petId, steps: [3, 3, 2] });
  return home;
}
