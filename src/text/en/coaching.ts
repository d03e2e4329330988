export const coaching = {
  assessment: {
    title: 'Body condition',
    start: 'Start body check',
    step: '{{step}} of {{of}}',
    ribs: {
      instruction: 'Run your hands along the ribs',
      thin: { title: 'Sharp', text: 'They stand out, with nothing over them.' },
      ideal: { title: 'Easy to feel', text: 'A light touch finds them under a thin cover.' },
      heavy: { title: 'Hard to find', text: 'You have to press, or cannot feel them.' },
      tip: {
        cat: 'Go by touch, as a long coat hides a lot. Healthy ribs feel like the back of your hand.',
        dog: 'Feel through the coat. Healthy ribs feel like the back of your hand. Sighthounds are lean by nature, and a few ribs may show.',
      },
    },
    waist: {
      instruction: 'Look down from above',
      thin: { title: 'Pinched', text: 'A deep waist, with hips or spine showing.' },
      ideal: { title: 'A clear waist', text: 'The body narrows gently behind the ribs.' },
      heavy: { title: 'No waist', text: 'The sides run straight, or bulge outward.' },
      tip: {
        cat: 'Look while {{name}} is standing. Smooth a long coat down with your hands.',
        dog: 'Look while {{name}} is standing. Smooth a thick coat down with your hands.',
      },
    },
    tuck: {
      instruction: 'Look from the side',
      thin: { title: 'Steep tuck', text: 'The belly is drawn up sharply behind the ribs.' },
      ideal: { title: 'Gentle tuck', text: 'The belly rises toward the back legs.' },
      heavy: { title: 'No tuck', text: 'The belly runs level, or hangs full and round.' },
      tip: {
        cat: 'A loose pouch of skin that swings near the back legs is normal, and is not fat.',
        dog: 'Get down to {{name}}’s level. In greyhounds, whippets and their kin, a deep tuck is the healthy shape.',
      },
    },
    vetGave: 'My vet gave a score',
    vetScore: 'Your vet’s score',
    vetScoreHint:
      'Out of 9, where 4 and 5 are ideal. If your vet scores out of 5, their 3 is a 5 here and their 4 is a 7.',
    byVet: 'From your vet',
    outOf: 'of 9',
    score: '{{score}} of 9',
    scoreAndBand: '{{score}} of 9 · {{band}}',
    band: { under: 'Under ideal', ideal: 'Ideal', over: 'Over ideal' },
    shortBand: { under: 'Under', ideal: 'Ideal', over: 'Over' },
    meaning: {
      under: '{{name}} is lighter than is healthy. The plan will add weight gently.',
      ideal: '{{name}} is in good shape. The plan will keep it that way.',
      over: '{{name}} is carrying extra weight. That is very common, and a steady plan can bring it down.',
      growing: '{{name}} is still growing, so the plan feeds for growth and is never a diet.',
    },
    seeVet: {
      under:
        'Being thin can be a sign of illness. See your vet first, above all if the weight came off by itself.',
      over: 'At this score it is worth seeing your vet as you begin.',
    },
    disagree:
      'One answer says thin and another says heavy, which is unusual. Have a second look, or go on if you are sure.',
    lookAgain: 'Look again',
    seePlan: 'See plan',
    history: 'Body checks',
    none: 'Not checked yet',
    noneText: 'Three quick looks tell whether {{name}} is a healthy weight, and set the goal.',
    weighFirst: 'Weigh first',
    weighFirstText:
      'Goals and portions are worked out from what {{name}} weighs now, so log a fresh weight.',
  },
  plan: {
    title: '{{name}}’s plan',
    row: 'Plan',
    aDay: '{{amount}} a day',
    about: 'about {{amount}}',
    plus: 'Plus {{amount}} of {{name}}',
    budget: '{{kcal}} a day, treats included',
    noFood: 'Add {{name}}’s food to see this in grams. All it takes is the kcal from the label.',
    noFoodForMember: 'Grams will show once the household’s owner adds {{name}}’s food.',
    fixedOver: 'The set amounts alone are {{kcal}} more than the budget leaves for meals.',
    fixedShort:
      'The set amounts leave {{name}} {{kcal}} short each day. Give more, or let a food fill the rest.',
    changeFoods: 'Change or add foods',
    estimatedFood: 'The energy of {{name}} is an estimate, so keep an eye on the scale.',
    weighACup:
      'A scooped cup is often off by half. Weigh one level measuring cup, and the plan can give grams.',
    enterCup: 'Enter a cup’s weight',
    checkTheCup:
      'A scooped cup is often off by half. Check yours once on a kitchen scale: {{amount}} should weigh {{grams}}.',
    mealsADay: 'Meals a day',
    meal: {
      only: 'Daily meal',
      breakfast: 'Breakfast',
      lunch: 'Lunch',
      dinner: 'Dinner',
      supper: 'Supper',
    },
    upTo: 'up to {{kcal}}',
    direction: {
      lose: 'Lose weight',
      gain: 'Gain weight',
      maintain: 'Hold this weight',
      grow: 'Grow',
    },
    from: 'From',
    goal: 'Goal',
    goalWeight: 'Goal weight',
    lowerGoal: 'Lower the goal',
    raiseGoal: 'Raise the goal',
    goalLimits: 'Choose within {{range}}. This goal gives {{kcal}} a day.',
    ownSize:
      '{{name}} is not the breed’s usual size, so the goal comes from the body check and not from the breed’s range.',
    pace: 'Pace',
    weeklyRate: 'Each week',
    ofBodyWeight: 'of body weight',
    goalDate: 'Goal around',
    tooFast: 'Capped at {{rate}} a week. Losing any faster can damage a cat’s liver.',
    tooSlow: 'Kept at {{rate}} a week. Any slower, and a dog’s progress is too small to follow.',
    rateMeaning:
      'The pace sets the date and what to expect on the scale. It does not change the amount that the plan starts with.',
    saveGoal: 'Save goal',
    saved: 'The new plan starts today.',
    toToday: 'Go to Today',
    detailsChanged: '{{name}}’s details have changed since this plan was made.',
    recalculate: 'Work it out again',
    estimate:
      'For now the budget keeps {{name}} at the current weight. A body check shows whether that weight is right, and sets a goal.',
    growingTitle: 'Still growing',
    growing:
      'There is no goal weight yet. Weigh {{name}} every week or two and the amount will follow, then turn into an adult’s by itself.',
    outgrown:
      '{{name}} has probably grown since the last weigh-in. A new weight keeps the portions right.',
    weighNow: 'Weigh now',
    reachedTitle: 'Goal reached',
    reached:
      'Well done, {{name}}. The plan now holds this weight. Keep weighing, as it creeps back easily.',
    regained:
      '{{name}} is now well above the goal. A diet of {{kcal}} a day would lead back to it.',
    dietAgain: 'Start that diet',
    drift: {
      above:
        '{{name}}’s weight has crept above the goal. Feeding {{kcal}} a day should bring it back.',
      below:
        '{{name}}’s weight has slipped below the goal. Feeding {{kcal}} a day should bring it back. If it keeps falling, see your vet.',
    },
    driftAction: { above: 'Feed 10% less', below: 'Feed 10% more' },
    vet: 'Check with your vet before changing {{name}}’s food. Do not follow this plan for a pet who is pregnant, nursing, diabetic or unwell.',
    vetFirstTitle: 'See your vet first',
    vetFirst: 'This goal changes {{name}}’s weight by more than 20%.',
    largeChange: 'That is a change of more than 20%. See your vet first.',
    catsMustEat:
      'A cat must never go without food. If {{name}} eats nothing for a day, call your vet.',
  },
  working: {
    title: 'How this was worked out',
    resting: 'Resting energy at {{weight}}',
    restingHow: 'RER = 70 × ({{kg}} kg)^0.75',
    lastBudget: 'The last budget',
    method: {
      loss: 'For losing weight',
      gain: 'For gaining weight',
      maintenance: 'For daily life',
      growth: 'For growing',
      lastBudget: 'For holding the weight',
      adjusted: 'For the pace on the scale',
    },
    why: {
      loss: 'Feeds the goal weight, not today’s',
      gain: 'A fifth more than holding today’s weight takes',
      maintenance: 'By species, and whether neutered',
      growth: 'Falls as {{name}} grows up',
      lastBudget: 'Small steps keep the weight from bouncing back',
      adjusted: 'A small step, until {{name}} is on pace',
    },
    breed: 'Some breeds burn more or less than most',
    floor: 'Raised to the safe minimum',
    floorHow: 'Never less than 0.8 × resting energy at the goal',
    budget: 'Daily budget',
    budgetHow: 'To the nearest 5. Meals take nine tenths, and treats the rest.',
  },
};
