export const doseFormMessages = {
  edit: 'Edit dose',
  medication: 'Medication',
  amount: 'Amount',
  chooseMedication: (name: string): string => `Choose one of the medications saved for ${name}.`,
  noMedications: (name: string): string => `No medication is saved for ${name} yet.`,
  allergies: (allergies: string): string => `Allergies: ${allergies}`,
  lastAllowedDose: (limit: number): string =>
    `This is the last dose allowed: it makes ${limit} of ${limit} in 24 h.`,
  warningTitle: 'Dose warning',
  wait: (atTime: string, wait: string): string => `Wait ${wait}: the next safe dose is ${atTime}.`,
  pastSafeTime: (atTime: string, wait: string): string =>
    `The next safe time was ${atTime}, ${wait} after this dose.`,
  editPartialDose: 'Edit that entry',
  logAnyway: 'Log anyway',
  confirmTitle: 'Log this dose anyway?',
  confirmMessage:
    'A dose that was already given should be recorded. If too much may have been given, call a poison centre or a clinician now.',
  confirm: 'Yes, log anyway',
  filterByType: 'Filter by type',
  filterByMedication: 'Filter by medication',
  allTypes: 'All',
  empty: 'Medication and vitamin doses appear here together, newest first.',
  emptyFilter: 'No doses match this filter.',
};
