import type { SymptomCode } from '@/domain/symptom';

export const symptomMessages = {
  title: 'Symptoms',
  add: 'Log symptoms',
  edit: 'Edit symptoms',
  empty: "What you log here appears in the timeline and in the doctor's report.",
  names: {
    cough: 'Cough',
    runnyNose: 'Runny nose',
    soreThroat: 'Sore throat',
    vomiting: 'Vomiting',
    diarrhoea: 'Diarrhoea',
    rash: 'Rash',
    pain: 'Pain',
    headache: 'Headache',
    earache: 'Earache',
    tiredness: 'Tiredness',
    poorAppetite: 'Poor appetite',
    wetNappy: 'Wet nappy',
  } satisfies Record<SymptomCode, string>,
  other: 'Something else',
  otherHint: 'Separate several with commas. They become chips next time.',
  required: 'Choose at least one, or type your own.',
};
