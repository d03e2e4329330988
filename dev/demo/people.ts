// The two people of the demo household.
export const DEMO_PEOPLE = {
  owner: { name: 'Maya', email: 'maya@demo.example' },
  member: { name: 'Tom', email: 'tom@demo.example' },
};

export type Role = keyof typeof DEMO_PEOPLE;
