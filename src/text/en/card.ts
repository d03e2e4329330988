export const card = {
  card: { title: 'Share card' },
};
