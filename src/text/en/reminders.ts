export const reminders = {
  reminders: { title: 'Reminders' },
};
