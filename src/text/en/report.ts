export const report = {
  report: { title: 'Vet report' },
};
