export const sheet = {
  sheet: {
    title: 'Feeding sheet',
    lastGiven: '{{name}} ({{amount}} last time)',
    fileName: 'Feeding sheet, {{date}}',
    intro: 'For the fridge or a sitter. It is dated today, so print a new one when a plan changes.',
    dated:
      'These amounts were right on {{date}}. Plans change, so print a new sheet when one does.',
    catsMustEat: 'If a cat eats nothing for a day, call a vet.',
    nothing: 'None',
    noPlan: 'No amounts are set. Ask the owner what to give.',
    noFood_one: '1 meal a day. No main food is in the plan, so ask the owner what to give.',
    noFood_other:
      '{{count}} meals a day. No main food is in the plan, so ask the owner what to give.',
    check: 'Check',
    over: 'These meals are {{kcal}} a day more than the plan allows.',
    short: 'These meals are {{kcal}} a day less than the plan calls for.',
    outgrown: 'Not weighed lately, so these amounts may be too small.',
    treats_zero: 'Up to {{kcal}} a day.',
    treats_one: 'Each day, up to',
    treats_other: 'One kind a day: up to',
    noTreats: 'None, as the meals take the whole budget.',
    tooRich: 'Too rich to fit: {{names}}.',
    free: 'No calories: {{names}}.',
    of: 'of {{name}}',
    or: 'or',
    add: { main: 'Add the food', treat: 'Add a usual treat' },
  },
};
