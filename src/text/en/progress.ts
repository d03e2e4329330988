export const progress = {
  versions: {
    title: 'Plan history',
    all: 'All {{count}} versions',
    version: 'Version {{version}}',
    reason: {
      estimate: 'An estimate from {{name}}’s weight of {{weight}}.',
      growth: 'For growing, at {{weight}}.',
      grownUp: '{{name}} has grown up, and is fed as an adult.',
      assessment: 'A body check set a goal of {{goal}}.',
      goal: 'The goal was set to {{goal}}.',
      goalReached: '{{name}} reached {{goal}}, and the plan now holds that weight.',
      drift: '{{name}}’s weight had drifted from {{goal}}.',
      correction: 'A weigh-in behind the last version turned out to be wrong.',
    },
    pace: {
      losing: '{{name}} is losing {{rate}} a week',
      gaining: '{{name}} is gaining {{rate}} a week',
      steady: '{{name}}’s weight is not moving',
    },
    aim: {
      same: '{{pace}}; the aim is {{rate}}.',
      lose: '{{pace}}; the aim is to lose {{rate}} a week.',
      gain: '{{pace}}; the aim is to gain {{rate}} a week.',
    },
    change: '{{from}}\u00a0→\u00a0{{to}}',
    news: 'New portions for {{name}}',
    smallNews: 'A new budget for {{name}}',
  },
  review: {
    adapts: 'This plan adapts. Weigh {{name}} every week, and it moves by 5% when the pace is off.',
    fixed: 'This budget stays fixed',
    fixedHow: 'With Pro, it adapts to the weigh-ins',
    overfed: {
      title: 'The budget was not cut',
      text: 'The logs show {{eaten}} a day, which is well over budget. Try keeping to {{budget}} first.',
    },
    atFloor: {
      title: 'Already at the safe minimum',
      text: 'Less than {{budget}} would not be safe, so the budget stays. More play helps, and so does checking for food from elsewhere.',
    },
    stalled: {
      title: 'Time to ask your vet',
      text: 'That is after eight weeks on the least that is safe. Do not feed less: a vet can look for a cause, or offer a diet food.',
    },
    raisesFutile: {
      title: 'Time to ask your vet',
      text: 'More food has not put that right, which can be a sign of illness.',
    },
  },
  milestones: {
    title: 'Milestones',
    one: 'Milestone',
    name: {
      first5pct: 'First 5%',
      halfway: 'Halfway there',
      idealBand: 'In the ideal range',
      goal: 'Goal reached',
    },
    ahead: { first5pct: 'First 5%', halfway: 'Halfway', idealBand: 'Ideal range', goal: 'Goal' },
    change: '{{name}} has gone from {{from}} to {{to}}.',
    next: {
      first5pct: 'The start is the hardest part. Keep going just as you are.',
      halfway: 'Every measured meal has counted. Keep it steady.',
      idealBand: 'That is within the band on the chart. The plan carries on to the goal.',
      goal: 'Well done, both of you. The plan now holds this weight, with new portions.',
      tooFast: 'That came faster than is safe. Check the weight, and if it is right, ask your vet.',
    },
    at: 'at {{weight}}',
    share: 'Share the news',
    later: 'Not now',
    seePlan: 'See the new plan',
  },
};
