export const sheet = {
  sheet: { title: 'Feeding sheet' },
};
