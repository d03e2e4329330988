// Main foods, by what their labels give.

export const main = (label) => ({
  kind: 'main',
  onMenu: true,
  kcalPer100g: null,
  serving: null,
  serveIn: null,
  fixedPerDay: null,
  ...label,
});

export const dry = main({ kcalPer100g: 380 });
export const byCup = (kcal, more?) => main({ serving: { unit: 'cup', kcal }, ...more });
export const byCan = (kcal, more?) => main({ serving: { unit: 'can', kcal }, ...more });
export const cansADay = (amount, kcal = 70, more?) =>
  byCan(kcal, { fixedPerDay: { amount, unit: 'can' }, ...more });
